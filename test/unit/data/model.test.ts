import fc from 'fast-check';
import uuid from 'react-native-uuid';

import type { LibraryRepository } from '@/data/LibraryRepository';

import { InMemoryLibraryRepository } from '../../fakes/InMemoryLibraryRepository';
import { setTime } from '../../support/records';
import { openSqlRepository, readSnapshot, seedLibrary } from './support/repositories';

type Call = [method: keyof LibraryRepository, ...parameters: unknown[]];

// Small pools make calls refer to the same records, and make keys and timestamps collide.
const bookId = fc.constantFrom('walden', 'emma', 'a', 'b');
const highlightId = fc.constantFrom('a', 'b', 'c', 'd', 'E', 'F');
const captureId = fc.constantFrom('first', 'second');
const timestamp = fc.integer({ min: 1, max: 3 });
const page = fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 });
const text = fc.constantFrom('Café noir', 'café', 'Straße 50%', '自由 "noir"', 'a_b');
const note = fc.constantFrom('', 'key idea', 'noir');
const bookFields = {
  title: fc.constantFrom('Émile', 'ÉMILE', 'Emile', 'Walden'),
  author: fc.constantFrom('', 'H. Thoreau'),
};
const editFields = { bookId, text, note, page };
const inputFields = {
  ...editFields,
  kind: fc.constantFrom('selection', 'page'),
  captureId: fc.option(captureId),
};
const dates = { createdAt: timestamp, updatedAt: timestamp };
const highlights = fc.uniqueArray(fc.record({ id: highlightId, ...inputFields, ...dates }), {
  selector: ({ id }) => id,
  maxLength: 4,
});
const snapshot = fc.record({
  books: fc.array(fc.record({ id: bookId, ...bookFields, ...dates }), { minLength: 4 }),
  highlights,
});

function createCall(
  weight: number,
  method: keyof LibraryRepository,
  ...parameters: fc.Arbitrary<unknown>[]
) {
  return { weight, arbitrary: fc.tuple(fc.constant(method), ...parameters) as fc.Arbitrary<Call> };
}

const call = fc.oneof(
  createCall(3, 'createBook', fc.record(bookFields)),
  createCall(2, 'updateBook', bookId, fc.record(bookFields)),
  createCall(1, 'deleteBook', bookId),
  createCall(8, 'createHighlight', fc.record(inputFields)),
  createCall(4, 'updateHighlight', highlightId, fc.record(editFields)),
  createCall(2, 'fillCapturePage', captureId, fc.integer({ min: 0, max: 3 })),
  createCall(2, 'setHighlightsPage', fc.array(highlightId), page),
  createCall(3, 'moveHighlights', fc.array(highlightId), bookId),
  createCall(3, 'deleteHighlight', highlightId),
  createCall(3, 'reinsertHighlights', highlights),
  createCall(1, 'previewRestore', snapshot),
  createCall(4, 'restoreSnapshot', snapshot, fc.constant(jest.fn())),
  createCall(1, 'deleteAllData'),
  createCall(1, 'getHighlight', highlightId),
  createCall(2, 'listCaptureHighlights', fc.array(captureId)),
  createCall(
    4,
    'searchHighlights',
    fc.constantFrom('CAFE', 'noir e', '%', '_', 'e'),
    fc.nat(2),
    fc.nat(3),
  ),
);

/** Returns the outcome of `call` and the library after it. */
async function observeCall(repository: LibraryRepository, [method, ...parameters]: Call) {
  const outcome = await Reflect.apply(repository[method], repository, parameters).then(
    (value: unknown) => ({ value }),
    (error: Error) => ({ errorClass: error.constructor.name, message: error.message }),
  );
  return { outcome, books: await repository.listBooks(), library: await readSnapshot(repository) };
}

afterEach(() => jest.restoreAllMocks());

test('both repositories behave alike over random sequences of calls', async () => {
  const steps = fc.array(fc.tuple(call, timestamp, bookId), { minLength: 20, maxLength: 60 });

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const sqlRepository = await openSqlRepository();
      const model = new InMemoryLibraryRepository();
      await Promise.all([seedLibrary(sqlRepository), seedLibrary(model)]);

      for (const [stepIndex, [currentCall, time, preferredId]] of sequence.entries()) {
        const { books, highlights: savedHighlights } = await readSnapshot(model);
        const isTaken = [...books, ...savedHighlights].some(({ id }) => id === preferredId);
        jest.spyOn(uuid, 'v4').mockReturnValue(isTaken ? `new-${stepIndex}` : preferredId);
        setTime(time);

        const expected = await observeCall(model, currentCall);
        expect(await observeCall(sqlRepository, currentCall)).toEqual(expected);
      }
    }),
    { seed: 1984, numRuns: 100 },
  );
});

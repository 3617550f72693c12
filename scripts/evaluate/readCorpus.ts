import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { RecognitionResult } from '@/services/TextRecognizer';

const frameSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});

const lineSchema = z.object({
  text: z.string(),
  frame: frameSchema.optional(),
  cornerPoints: z.array(z.object({ x: z.number(), y: z.number() })).optional(),
});

const recognitionSchema = z.object({
  width: z.number(),
  height: z.number(),
  blocks: z.array(
    z.object({ text: z.string(), frame: frameSchema.optional(), lines: z.array(lineSchema) }),
  ),
});

const expectedSchema = z.object({
  kind: z.string().default('page'),
  text: z.string().nullable().default(null),
  pageNumber: z.number().nullable().default(null),
});

export interface CorpusPage {
  name: string;
  recognition: RecognitionResult;
  expected: z.infer<typeof expectedSchema>;
}

/** The directory is not a corpus. The message is complete without a stack trace. */
export class CorpusError extends Error {}

function readJson<Value>(path: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new CorpusError(`Cannot read ${path}: ${reason}`);
  }
}

export function readCorpus(directory: string): CorpusPage[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CorpusError(`${directory} is not a directory.`);
  }
  const names = readdirSync(directory)
    .filter((name) => existsSync(join(directory, name, 'recognition.json')))
    .sort();
  if (names.length === 0) {
    throw new CorpusError(`${directory} has no subdirectory with a recognition.json.`);
  }
  return names.map((name) => ({
    name,
    recognition: readJson(join(directory, name, 'recognition.json'), recognitionSchema),
    expected: readJson(join(directory, name, 'expected.json'), expectedSchema),
  }));
}

import type { Highlight } from '@/data/schemas';

interface SampleBook {
  title: string;
  author: string;
  /** The age of the last highlight. */
  ageInDays: number;
  /** Oldest first. */
  highlights: (Pick<Highlight, 'text' | 'page'> & Partial<Pick<Highlight, 'note' | 'kind'>>)[];
}

/** Public-domain quotations. The notes and page numbers are invented. */
export const sampleBooks: SampleBook[] = [
  {
    title: 'Walden',
    author: 'Henry David Thoreau',
    ageInDays: 0,
    highlights: [
      {
        page: 8,
        text: 'The mass of men lead lives of quiet desperation. What is called resignation is confirmed desperation.',
      },
      {
        page: 31,
        text: 'the cost of a thing is the amount of what I will call life which is required to be exchanged for it, immediately or in the long run.',
        note: 'Price things in hours, not money. Use for the essay on [[Attention]].',
      },
      {
        page: 90,
        text: 'I know of no more encouraging fact than the unquestionable ability of man to elevate his life by a conscious endeavor.',
        note: 'The thesis of the whole book.',
      },
      {
        page: 98,
        kind: 'page',
        text: 'Time is but the stream I go a-fishing in. I drink at it; but while I drink I see the sandy bottom and detect how shallow it is. Its thin current slides away, but eternity remains. I would drink deeper; fish in the sky, whose bottom is pebbly with stars. I cannot count one. I know not the first letter of the alphabet. I have always been regretting that I was not as wise as the day I was born. The intellect is a cleaver; it discerns and rifts its way into the secret of things. I do not wish to be any more busy with my hands than is necessary. My head is hands and feet. I feel all my best faculties concentrated in it.',
      },
      {
        page: 140,
        text: 'I had three chairs in my house; one for solitude, two for friendship, three for society.',
      },
      {
        page: 323,
        text: 'I left the woods for as good a reason as I went there. Perhaps it seemed to me that I had several more lives to live, and could not spare any more time for that one.',
      },
      {
        page: 324,
        text: 'If you have built castles in the air, your work need not be lost; that is where they should be. Now put the foundations under them.',
      },
    ],
  },
  {
    // George Long's translation of 1862.
    title: 'Meditations',
    author: 'Marcus Aurelius',
    ageInDays: 1,
    highlights: [
      {
        page: 17,
        text: 'Begin the morning by saying to thyself, I shall meet with the busybody, the ungrateful, arrogant, deceitful, envious, unsocial.',
        note: 'Read before Monday meetings.',
      },
      {
        page: 52,
        text: 'Such as are thy habitual thoughts, such also will be the character of thy mind; for the soul is dyed by the thoughts.',
      },
      {
        page: 59,
        text: 'The best way of avenging thyself is not to become like the wrong-doer.',
      },
      {
        page: 118,
        text: 'No longer talk at all about the kind of man that a good man ought to be, but be such.',
      },
      { page: null, text: 'If it is not right, do not do it: if it is not true, do not say it.' },
    ],
  },
  {
    title: 'A Room of One’s Own',
    author: 'Virginia Woolf',
    ageInDays: 5,
    highlights: [
      {
        page: 4,
        text: 'a woman must have money and a room of her own if she is to write fiction',
        note: 'Material conditions first, genius second. #seminar',
      },
      {
        page: 18,
        text: 'One cannot think well, love well, sleep well, if one has not dined well.',
      },
      {
        page: 76,
        text: 'Lock up your libraries if you like; but there is no gate, no lock, no bolt that you can set upon the freedom of my mind.',
      },
    ],
  },
  {
    title: 'On the Origin of Species',
    author: 'Charles Darwin',
    ageInDays: 9,
    highlights: [
      {
        page: 61,
        text: 'I have called this principle, by which each slight variation, if useful, is preserved, by the term of Natural Selection, in order to mark its relation to man’s power of selection.',
      },
      {
        page: 490,
        text: 'There is grandeur in this view of life, with its several powers, having been originally breathed into a few forms or into one; and that, whilst this planet has gone cycling on according to the fixed law of gravity, from so simple a beginning endless forms most beautiful and most wonderful have been, and are being, evolved.',
        note: 'First edition. The second adds “by the Creator”.',
      },
    ],
  },
  {
    title: 'Die Verwandlung',
    author: 'Franz Kafka',
    ageInDays: 28,
    highlights: [
      {
        page: 5,
        text: 'Als Gregor Samsa eines Morgens aus unruhigen Träumen erwachte, fand er sich in seinem Bett zu einem ungeheueren Ungeziefer verwandelt.',
        note: 'Ungeziefer is vermin. He never names the insect.',
      },
      { page: 61, text: 'War er ein Tier, da ihn Musik so ergriff?' },
    ],
  },
  {
    title: 'Middlemarch',
    author: 'George Eliot',
    ageInDays: 47,
    highlights: [
      {
        page: 194,
        text: 'If we had a keen vision and feeling of all ordinary human life, it would be like hearing the grass grow and the squirrel’s heart beat, and we should die of that roar which lies on the other side of silence.',
      },
      {
        page: 734,
        text: 'What do we live for, if it is not to make life less difficult to each other?',
      },
      {
        page: 838,
        text: 'for the growing good of the world is partly dependent on unhistoric acts; and that things are not so ill with you and me as they might have been, is half owing to the number who lived faithfully a hidden life, and rest in unvisited tombs.',
        note: 'The last sentence. Worth the 800 pages.',
      },
    ],
  },
];

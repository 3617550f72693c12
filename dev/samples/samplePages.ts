import type { PageLayout } from './typesetPage';

/** Henry David Thoreau, Walden (1854), abridged. The last sentence continues on page 91. */
const walden90: PageLayout = {
  header: 'WALDEN',
  pageNumber: 90,
  fontSize: 43,
  columns: [
    [
      '\tI know of no more encouraging fact than the unquestionable ability of man to elevate his life by a conscious endeavor.',
      '\tI went to the woods because I wished to live delib|er|ately, to front only the essen|tial facts of life, and see if I could not learn what it had to teach, and not, when I came to die, dis|cover that I had not lived. I did not wish to live what was not life, living is so dear; nor did I wish to prac|tise resig|na|tion, unless it was quite neces|sary. I wanted to live deep and suck out all the mar|row of life, to live so stur|dily and Spartan-like as to put to rout all that was not life, to cut a broad swath and shave close, to drive life into a corner, and reduce it to its lowest terms, and, if it proved to be mean, why then to get the whole and genuine mean|ness of it, and publish its meanness to the world; or if it were sublime, to',
    ],
  ],
  footnotes: [],
};

const walden91: PageLayout = {
  header: 'WHERE I LIVED',
  pageNumber: 91,
  fontSize: 43,
  columns: [
    [
      'know it by experience, and be able to give a true account of it in my next excur|sion. For most men, it appears to me, are in a strange uncer|tainty about it, whether it is of the devil or of God, and have some|what hastily con|cluded that it is the chief end of man here to “glorify God and enjoy him forever.”',
      '\tStill we live meanly, like ants; though the fable tells us that we were long ago changed into men; like pyg|mies we fight with cranes; it is error upon error, and clout upon clout, and our best virtue has for its occa|sion a super|flu|ous and evi|table wretch|ed|ness. Our life is frit|tered away by detail. An honest man has hardly need to count more than his ten fin|gers, or in extreme cases he may add his ten toes, and lump the rest. Simplicity, simplicity, simplicity! I say, let your affairs be as two or three, and not a hun|dred or a thou|sand.',
    ],
  ],
  footnotes: [],
};

/** Edward Gibbon, The History of the Decline and Fall of the Roman Empire (1776), abridged. */
const twoColumns: PageLayout = {
  header: 'THE DECLINE AND FALL',
  pageNumber: 12,
  fontSize: 30,
  columns: [
    [
      '\tThe principal conquests of the Romans were achieved under the repub|lic; and the em|per|ors, for the most part, were sat|is|fied with pre|serv|ing those do|min|ions which had been ac|quired by the policy of the senate, the active emu|la|tion of the con|suls, and the mar|tial en|thu|si|asm of the people. The seven first cen|turies were filled with a rapid suc|ces|sion of tri|umphs; but it was re|served for Augus|tus to re|lin|quish the am|bi|tious design of sub|du|ing the whole earth, and to intro|duce a spirit of mod|er|a|tion into the public coun|cils. In|clined to peace by his temper and sit|u|a|tion, it was easy for him to dis|cover that Rome, in her present exalted sit|u|a|tion, had much less to hope than to fear from the chance of arms; and that, in the pros|e|cu|tion of remote wars, the under|tak|ing became every day more diffi-',
    ],
    [
      'cult, the event more doubt|ful, and the pos|ses|sion more pre|car|i|ous and less bene|fi|cial. The ex|pe|ri|ence of Augus|tus added weight to these salu|tary re|flec|tions, and ef|fec|tu|ally con|vinced him that, by the pru|dent vigour of his coun|sels, it would be easy to secure every con|ces|sion which the safety or the dig|nity of Rome might re|quire from the most for|mi|da|ble bar|bar|ians. In|stead of ex|pos|ing his person and his legions to the arrows of the Par|thi|ans, he ob|tained, by an hon|our|able treaty, the res|ti|tu|tion of the stan|dards and pris|on|ers which had been taken in the defeat of Crassus.¹',
      '\tHis generals, in the early part of his reign, at|tempted the re|duc|tion of Ethi|opia and Arabia Felix. They marched near a thou|sand miles to the south of the tropic.²',
    ],
  ],
  footnotes: [
    '¹ Dion Cassius (l. liv. p. 736), with the annotations of Reimar.',
    '² Strabo, Pliny the elder, and Dion Cassius have left us very curious details.',
  ],
};

export const samplePages = {
  'walden-90': walden90,
  'walden-91': walden91,
  'two-columns': twoColumns,
};

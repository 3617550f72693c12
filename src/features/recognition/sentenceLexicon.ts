/** Word lists for English, German, French, Spanish, Italian, Portuguese, Dutch, Polish, Turkish. */

function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.join(' ').split(' '));
}

/** Abbreviations that never end a sentence. Case-sensitive: `Sen.` is a title, `sen.` a word. */
export const PREFIX_ABBREVIATIONS = createWordSet(
  'Mr Mrs Ms Messrs Dr Drs Prof Rev Hon Gen Col Capt Lt Lieut Maj Sgt Gov Sen Rep Pres Mt',
  'cf Cf viz vs e.g E.g i.e I.e',
  'Hr Hrn Fr Frl hl Hl vgl Vgl bzw sog ggf evtl inkl insb z.B Z.B d.h D.h',
  'MM Mme Mlle Mgr Ste',
  'Sra Sres Srta Dra Dña Sto Sta Excmo Ilmo Lic Profa Exmo Exma',
  'Sig sig Sigg Dott dott Avv avv Ing ing Mons cfr Cfr',
  'dhr Dhr mevr Mevr mr dr drs prof bijv Bijv o.a d.w.z',
  'mgr inż ks Ks św Św płk ul np Np tzw tzn tj m.in zob Zob ws',
  'Doç Yrd Av Sn Hz bkz Bkz örn Örn',
);

/** Abbreviations that end a sentence only before one of `SENTENCE_STARTERS`. */
export const AMBIGUOUS_ABBREVIATIONS = createWordSet(
  'St Sr Jr Co Inc Ltd Corp Bros Esq Ave Dept Univ ed eds Ed trans al approx esp',
  'Hrsg hrsg Hg geb gest Chr Jh Mio Mrd Aufl',
  'av apr éd trad Ud Uds Vd Vds EE UU im gen red tys Cad Sok',
);

/** These look like initials, but follow a date and often end its sentence. */
export const DATE_ABBREVIATIONS = createWordSet('r w n.e p.n.e a.C d.C');

/** Abbreviations that do not end a sentence before a number. Compared in lowercase. */
export const NUMBER_ABBREVIATIONS = createWordSet(
  'p pp s no nos vol vols ch chap chaps sec sect fig figs art para pt bk op ca ff ll vv eq ref ibid',
  'jan feb mar apr jun jul aug sep sept oct nov dec',
  'nr bd kap abb abs anm tab ebd pág págs pag pagg cap núm num blz hfst str ok rozdz sf',
);

/** Function words that are capitalized only at the start of a sentence. */
export const SENTENCE_STARTERS = createWordSet(
  'A An The I He She It We They You This That These Those There His Her Its Our Their My',
  'But And Yet So Then Now In On At As If For When What Why How Who After However No Not Some',
  'Der Die Das Ein Eine Er Sie Es Wir Ich Aber Und Doch Dann Im Am Als Wenn Dies Diese Sein Seine',
  'Le La Les Un Une Il Elle Ils Elles Je Nous Ce Cette Mais Et Dans Puis Son',
  'El Los Las Una Él Ella Pero En Su Se Este Esta Lo Gli Ma Non Questo Questa',
  'Os Um Uma Ele Ela Mas Em Não Het Een Hij Zij Ze Ik Maar Dat Dit Toen',
  'Al Después Tras Por Para Dopo Nel Nella Alla Após Depois Après Nach',
  'W Po Na Jest To Ale Nie Jego Był Była Bu Bir Ama Ve Ancak Sonra',
);

/** German words after which a number with a period is an ordinal. Compared in lowercase. */
export const ORDINAL_DETERMINERS = createWordSet(
  'im am vom zum zur beim ins der die das dem den des ihr ihrem ihren sein seinem seinen seiner',
  'jeden jedem jeder frühen frühe späten späte',
);

/** Capitalized nouns that follow an ordinal without a determiner, in German and Turkish. */
export const ORDINAL_NOUNS = createWordSet(
  'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  'Jahrhundert Jahrhunderts Jh Auflage Aufl Kapitel Band Teil Klasse Dünya Yüzyıl Bölüm Ordu',
);

/** English puts the speaker first, so a capital follows the quote: `“Why?” Tom asked.` */
export const SPEECH_VERBS = createWordSet(
  'said says asked asks cried replied answered shouted whispered called exclaimed demanded',
  'inquired muttered murmured repeated yelled screamed added wondered snapped',
);

/** English words after which the pronoun `I` can end a sentence. */
export const INVERSION_WORDS = createWordSet('am was do did have had can could will would than as');

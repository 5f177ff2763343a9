// The controlled vocabulary. Each subject maps to the phrase that recommendation reasons use.
// A genre's phrase must also be true of a story collection or a play, so few say "novel".

// One shared subject qualifies a book for the Popular slot, where the most rated book wins. These
// replace the broad adult genres, through which children's bestsellers would reach every reader.
const YOUNG_READER_PHRASES = {
  'Young adult': 'a young adult book',
  'Young adult contemporary': 'a contemporary young adult book',
  'Young adult dystopia': 'a young adult dystopia',
  'Young adult fantasy': 'a young adult fantasy',
  'Young adult mystery': 'a young adult mystery',
  'Young adult romance': 'a young adult romance',
  'Young adult science fiction': 'a work of young adult science fiction',
  'Young adult thriller': 'a young adult thriller',
  "Children's fiction": "a children's book",
  "Children's classics": "a children's classic",
  "Children's fantasy": "a children's fantasy",
  'Adventure for young readers': 'an adventure for young readers',
  'Picture book': 'a picture book',
};

const FICTION_GENRE_PHRASES = {
  'Literary fiction': 'a work of literary fiction',
  Classics: 'a classic',
  'Contemporary fiction': 'a work of contemporary fiction',
  'Historical fiction': 'a work of historical fiction',
  'Family saga': 'a family saga',
  'Family drama': 'a family drama',
  'Short stories': 'a story collection',
  'Magical realism': 'a work of magical realism',
  'Experimental fiction': 'a work of experimental fiction',
  'Philosophical fiction': 'a work of philosophical fiction',
  'Psychological fiction': 'a work of psychological fiction',
  'Political fiction': 'a work of political fiction',
  Satire: 'a satire',
  'Comic fiction': 'a work of comic fiction',
  'Comedy of manners': 'a comedy of manners',
  'Uplifting fiction': 'an uplifting book',
  'Campus novel': 'a campus novel',
  'War fiction': 'a work of war fiction',
  Western: 'a western',
  'Southern fiction': 'a work of Southern fiction',
  Adventure: 'an adventure story',
  'Christian fiction': 'a work of Christian fiction',
  Mystery: 'a mystery',
  'Detective fiction': 'a detective story',
  'Classic whodunit': 'a classic whodunit',
  'Cozy mystery': 'a cozy mystery',
  'Historical mystery': 'a historical mystery',
  'Gothic mystery': 'a gothic mystery',
  'Police procedural': 'a police procedural',
  'Crime fiction': 'a work of crime fiction',
  Noir: 'a noir',
  'Nordic noir': 'a Nordic noir',
  Thriller: 'a thriller',
  'Psychological thriller': 'a psychological thriller',
  'Legal thriller': 'a legal thriller',
  'Spy fiction': 'a work of spy fiction',
  'Action thriller': 'an action thriller',
  'Techno-thriller': 'a techno-thriller',
  'Conspiracy thriller': 'a conspiracy thriller',
  Heist: 'a heist story',
  Horror: 'a horror story',
  'Gothic fiction': 'a work of gothic fiction',
  'Ghost story': 'a ghost story',
  'Supernatural horror': 'a supernatural horror story',
  Vampires: 'a vampire story',
  Witches: 'a story of witches',
  Fantasy: 'a fantasy',
  'Epic fantasy': 'an epic fantasy',
  'Dark fantasy': 'a dark fantasy',
  'Urban fantasy': 'an urban fantasy',
  'Historical fantasy': 'a historical fantasy',
  'Comic fantasy': 'a comic fantasy',
  'Cozy fantasy': 'a cozy fantasy',
  'Romantic fantasy': 'a romantic fantasy',
  'Magic school': 'a magic school story',
  Dragons: 'a dragon story',
  'Myth retelling': 'a myth retelling',
  'Fairy tale': 'a fairy tale',
  'Science fiction': 'a work of science fiction',
  'Space opera': 'a space opera',
  'Hard science fiction': 'a work of hard science fiction',
  'Military science fiction': 'a work of military science fiction',
  Cyberpunk: 'a work of cyberpunk',
  'First contact': 'a first contact story',
  'Time travel': 'a time travel story',
  'Alternate history': 'an alternate history',
  Dystopia: 'a dystopia',
  'Post-apocalyptic': 'a post-apocalyptic story',
  'Speculative fiction': 'a work of speculative fiction',
  Romance: 'a romance',
  'Love story': 'a love story',
  'Contemporary romance': 'a contemporary romance',
  'Romantic comedy': 'a romantic comedy',
  'Historical romance': 'a historical romance',
  'Paranormal romance': 'a paranormal romance',
  'Graphic novel': 'a graphic novel',
  ...YOUNG_READER_PHRASES,
};

const NONFICTION_GENRE_PHRASES = {
  Memoir: 'a memoir',
  'Celebrity memoir': 'a celebrity memoir',
  'Graphic memoir': 'a graphic memoir',
  Biography: 'a biography',
  Essays: 'an essay collection',
  Journalism: 'a work of reporting',
  'True crime': 'a true crime story',
  History: 'a history book',
  'World history': 'a world history',
  'American history': 'a book on American history',
  'European history': 'a book on European history',
  'Military history': 'a military history',
  Politics: 'a book on politics',
  Society: 'a book on society',
  Economics: 'a book on economics',
  Business: 'a business book',
  Leadership: 'a book on leadership',
  Money: 'a book on money',
  'Self-help': 'a self-help book',
  Productivity: 'a book on productivity',
  Relationships: 'a book on relationships',
  Parenting: 'a book on parenting',
  Psychology: 'a psychology book',
  Neuroscience: 'a book on the brain',
  Philosophy: 'a philosophy book',
  Spirituality: 'a book on spirituality',
  'Popular science': 'a popular science book',
  'Physics and space': 'a book on physics and space',
  Biology: 'a biology book',
  Mathematics: 'a book on mathematics',
  Health: 'a book on health',
  'Nature writing': 'a work of nature writing',
  Travel: 'a travel book',
  Exploration: 'a story of exploration',
  'Writing and creativity': 'a book on creativity',
};

// Forms that fiction and non-fiction share.
const FORM_PHRASES = { Poetry: 'a book of poetry', Drama: 'a play' };

// A theme or setting need not be what a book is about, so its phrase claims no more than a link.
const THEME_PHRASES = {
  'Coming of age': 'touches on growing up',
  Family: 'touches on family',
  Friendship: 'touches on friendship',
  Marriage: 'touches on marriage',
  Grief: 'touches on grief',
  'Mental health': 'touches on mental health',
  Race: 'touches on race',
  Class: 'touches on social class',
  Feminism: 'touches on feminism',
  'LGBTQ+': 'touches on LGBTQ+ lives',
  Migration: 'touches on migration',
  Colonialism: 'touches on colonialism',
  Slavery: 'touches on slavery',
  Justice: 'touches on justice',
  Faith: 'touches on faith',
  Survival: 'touches on survival',
  'Small town': 'takes you to a small town',
  'The sea': 'takes you to sea',
  Animals: 'features animals',
  Environment: 'touches on the environment',
  Medicine: 'touches on medicine',
  Technology: 'touches on technology',
  'Artificial intelligence': 'touches on artificial intelligence',
  Art: 'touches on art',
  Music: 'touches on music',
  Food: 'touches on food',
  Sport: 'touches on sport',
  'Books and reading': 'touches on books and reading',
  Humor: 'has a sense of humor',
  'Ancient world': 'takes you to the ancient world',
  'Middle Ages': 'takes you to the Middle Ages',
  'Royal courts': 'takes you to a royal court',
  'Victorian era': 'takes you to the Victorian era',
  'World War I': 'touches on World War I',
  'World War II': 'touches on World War II',
  Holocaust: 'touches on the Holocaust',
  'Cold War': 'touches on the Cold War',
  Africa: 'takes you to Africa',
  'East Asia': 'takes you to East Asia',
  'South Asia': 'takes you to South Asia',
  'Middle East': 'takes you to the Middle East',
  'Latin America': 'takes you to Latin America',
  Russia: 'takes you to Russia',
  Ireland: 'takes you to Ireland',
  'In translation': 'is a translation',
};

const GENRE_PHRASES = { ...FICTION_GENRE_PHRASES, ...NONFICTION_GENRE_PHRASES, ...FORM_PHRASES };

export type Subject = keyof typeof GENRE_PHRASES | keyof typeof THEME_PHRASES;

const SUBJECT_PHRASES = new Map(Object.entries({ ...GENRE_PHRASES, ...THEME_PHRASES }));
/** Returns a verb phrase for a theme, and a noun phrase for any other subject. */
export function getSubjectPhrase(subject: string): string {
  return SUBJECT_PHRASES.get(subject) ?? `a book filed under ${subject}`;
}

export function isSubject(category: string): category is Subject {
  return SUBJECT_PHRASES.has(category);
}

export function isTheme(category: string): boolean {
  return Object.hasOwn(THEME_PHRASES, category);
}

export function isForYoungReaders(categories: readonly string[]): boolean {
  return categories.some((category) => Object.hasOwn(YOUNG_READER_PHRASES, category));
}

export function isFictionGenre(category: string): boolean {
  return Object.hasOwn(FICTION_GENRE_PHRASES, category);
}

export function isNonfictionGenre(category: string): boolean {
  return Object.hasOwn(NONFICTION_GENRE_PHRASES, category);
}

/** Returns `categories` without the "Fiction" and "Non-fiction" markers, which are not subjects. */
export function getSubjects(categories: readonly string[]): string[] {
  return categories.filter((category) => !/^(non-?)?fiction$/i.test(category));
}

/** A book is fiction if one of its `categories` starts with "Fiction" or is a fiction genre. */
export function deriveIsFiction(categories: readonly string[]): boolean {
  return categories.some((category) => /^fiction/i.test(category) || isFictionGenre(category));
}

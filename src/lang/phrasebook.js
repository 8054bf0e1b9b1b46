import { i18n } from "./i18n";
import { LANGUAGE_CODES } from "./languages";

// The ids are stored with a customized list.
const DEFAULT_PHRASE_KEYS = {
  hi: "greetings.hi",
  yes: "answers.yes",
  no: "answers.no",
  thankYou: "answers.thankYou",
  beRightBack: "gettingAround.beRightBack",
};

/** Returns `{ [category]: { [name]: text } }`. */
function getPhrasebook(language) {
  return i18n.getResource(language, "translation", "phrasebook");
}

function getPhraseText(key, language) {
  return i18n.getResource(language, "translation", `phrasebook.${key}`);
}

export function getDefaultPhrases(language) {
  return Object.entries(DEFAULT_PHRASE_KEYS).map(([id, key]) => ({
    id,
    text: getPhraseText(key, language),
  }));
}

export function getCategoryPhrases(category, language) {
  return Object.entries(getPhrasebook(language)[category]).map(
    ([name, text]) => ({ id: `${category}.${name}`, text }),
  );
}

function findPhraseKey(text, language) {
  for (const [category, phrases] of Object.entries(getPhrasebook(language))) {
    const name = Object.keys(phrases).find((key) => phrases[key] === text);
    if (name) {
      return `${category}.${name}`;
    }
  }
  return null;
}

/**
 * Returns the `secondLanguage` text of a built-in phrase in any language. Returns
 * null for other text, for an identical translation, and with no second language.
 */
export function findTranslation(text, secondLanguage) {
  if (secondLanguage === null) {
    return null;
  }
  for (const language of LANGUAGE_CODES) {
    const key = findPhraseKey(text, language);
    if (key) {
      const translation = getPhraseText(key, secondLanguage);
      return translation === text ? null : translation;
    }
  }
  return null;
}

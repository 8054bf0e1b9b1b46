import { fitsInChatbox } from "../../src/chatbox/text-layout";
import { LANGUAGE_CODES } from "../../src/lang/languages";
import { findTranslation, getCategoryPhrases } from "../../src/lang/phrasebook";

const CATEGORIES = [
  "greetings",
  "answers",
  "aboutMe",
  "reactions",
  "gettingAround",
  "boundaries",
];

function listPhrases(language) {
  return CATEGORIES.flatMap((category) =>
    getCategoryPhrases(category, language),
  );
}

function listPairs(language) {
  const phrases = listPhrases(language);
  return LANGUAGE_CODES.flatMap((secondLanguage) =>
    listPhrases(secondLanguage).map(({ text }, index) => ({
      text: phrases[index].text,
      translation: text,
      secondLanguage,
    })),
  );
}

it("has 60 entries", () => {
  expect(listPhrases("en")).toHaveLength(60);
});

describe.each(LANGUAGE_CODES)("%s", (language) => {
  it("has text for every entry", () => {
    const getIds = (phrases) =>
      phrases.filter(({ text }) => text.trim() !== "").map(({ id }) => id);

    expect(getIds(listPhrases(language))).toEqual(getIds(listPhrases("en")));
  });

  it("fits every pair in 144 units and nine lines", () => {
    expect(
      listPairs(language).filter(
        ({ text, translation }) => !fitsInChatbox(`${text}\n${translation}`),
      ),
    ).toEqual([]);
  });

  it("has no text that is also another entry's", () => {
    expect(
      listPairs(language).filter(
        ({ text, translation, secondLanguage }) =>
          (findTranslation(text, secondLanguage) ?? text) !== translation,
      ),
    ).toEqual([]);
  });
});

it.each([
  ["the player's own text", "Yes please", "ja"],
  ["an identical translation", "No", "es"],
  ["no second language", "Yes", null],
])("finds no translation for %s", (_title, text, secondLanguage) => {
  expect(findTranslation(text, secondLanguage)).toBeNull();
});

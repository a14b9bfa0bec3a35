/** The languages that both systems recognize. Hermes cannot name a tag, and Android 12 lists none. */
export const LANGUAGES: readonly { tag: string; name: string; inEnglish: string }[] = (
  [
    // Within a language, the first entry stands in for regions that are not listed.
    ['en-US', 'English (US)', 'English'],
    ['en-GB', 'English (UK)', 'English'],
    ['en-AU', 'English (Australia)', 'English'],
    ['en-CA', 'English (Canada)', 'English'],
    ['en-IN', 'English (India)', 'English'],
    ['en-IE', 'English (Ireland)', 'English'],
    ['en-NZ', 'English (New Zealand)', 'English'],
    ['en-SG', 'English (Singapore)', 'English'],
    ['en-ZA', 'English (South Africa)', 'English'],
    ['id-ID', 'Bahasa Indonesia', 'Indonesian'],
    ['ms-MY', 'Bahasa Melayu', 'Malay'],
    ['ca-ES', 'Català', 'Catalan'],
    ['cs-CZ', 'Čeština', 'Czech'],
    ['da-DK', 'Dansk', 'Danish'],
    ['de-DE', 'Deutsch', 'German'],
    ['de-AT', 'Deutsch (Österreich)', 'German'],
    ['de-CH', 'Deutsch (Schweiz)', 'German'],
    ['es-ES', 'Español (España)', 'Spanish'],
    ['es-CL', 'Español (Chile)', 'Spanish'],
    ['es-CO', 'Español (Colombia)', 'Spanish'],
    ['es-US', 'Español (EE. UU.)', 'Spanish'],
    ['es-MX', 'Español (México)', 'Spanish'],
    ['fr-FR', 'Français', 'French'],
    ['fr-BE', 'Français (Belgique)', 'French'],
    ['fr-CA', 'Français (Canada)', 'French'],
    ['fr-CH', 'Français (Suisse)', 'French'],
    ['hr-HR', 'Hrvatski', 'Croatian'],
    ['it-IT', 'Italiano', 'Italian'],
    ['hu-HU', 'Magyar', 'Hungarian'],
    ['nl-NL', 'Nederlands', 'Dutch'],
    ['nl-BE', 'Nederlands (België)', 'Dutch'],
    ['nb-NO', 'Norsk bokmål', 'Norwegian'],
    ['pl-PL', 'Polski', 'Polish'],
    ['pt-BR', 'Português (Brasil)', 'Portuguese'],
    ['pt-PT', 'Português (Portugal)', 'Portuguese'],
    ['ro-RO', 'Română', 'Romanian'],
    ['sk-SK', 'Slovenčina', 'Slovak'],
    ['fi-FI', 'Suomi', 'Finnish'],
    ['sv-SE', 'Svenska', 'Swedish'],
    ['vi-VN', 'Tiếng Việt', 'Vietnamese'],
    ['tr-TR', 'Türkçe', 'Turkish'],
    ['el-GR', 'Ελληνικά', 'Greek'],
    ['ru-RU', 'Русский', 'Russian'],
    ['uk-UA', 'Українська', 'Ukrainian'],
    ['he-IL', 'עברית', 'Hebrew'],
    ['ar-SA', 'العربية', 'Arabic'],
    ['hi-IN', 'हिन्दी', 'Hindi'],
    ['th-TH', 'ไทย', 'Thai'],
    ['ko-KR', '한국어', 'Korean'],
    ['ja-JP', '日本語', 'Japanese'],
    ['zh-CN', '中文（简体）', 'Chinese, simplified'],
    ['zh-TW', '中文（繁體）', 'Chinese, traditional'],
    ['zh-HK', '廣東話', 'Cantonese'],
  ] as const
).map(([tag, name, inEnglish]) => ({ tag, name, inEnglish }));

export function languageName(tag: string): string {
  return LANGUAGES.find((language) => language.tag === tag)?.name ?? tag;
}

function nearestTo(wanted: string): string | undefined {
  const [language, ...subtags] = wanted.toLowerCase().split(/[-_]/);
  const kin = LANGUAGES.map(({ tag }) => tag).filter((tag) => tag.startsWith(`${language}-`));
  if (language === 'zh' && subtags.includes('hans')) return 'zh-CN';
  const sameRegion = kin.find((tag) => subtags.includes(tag.slice(-2).toLowerCase()));
  return sameRegion ?? (language === 'zh' && subtags.includes('hant') ? 'zh-TW' : kin[0]);
}

/** For the first tag that we can serve: the exact one, else the same language. Otherwise en-US. */
export function nearestLanguage(wantedTags: readonly string[]): string {
  return wantedTags.map(nearestTo).find(Boolean) ?? 'en-US';
}

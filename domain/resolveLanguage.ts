import {LANGUAGES, type Language, type Settings} from '../models/settings';

/** `deviceLanguageTags` are BCP 47 tags, most preferred first. */
export const resolveLanguage = (
  setting: Settings['language'],
  deviceLanguageTags: string[],
): Language => {
  if (setting !== 'auto') {
    return setting;
  }
  for (const tag of deviceLanguageTags) {
    const [subtag] = tag.toLowerCase().split('-');
    const language = LANGUAGES.find(candidate => candidate === subtag);
    if (language) {
      return language;
    }
  }
  return 'en';
};

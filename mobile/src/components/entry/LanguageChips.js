import { t } from '@lingui/core/macro';

import { chooseLanguage, useLanguage } from '../../platform/language';
import { LANGUAGES } from '../../words/languages';
import { Chips, toast } from '../ui/basics';

const OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, title: name }));

const choose = (language) =>
  chooseLanguage(language).catch(() =>
    toast(t`That language is not on this device yet. Try again with a signal.`, 'red'),
  );

export default function LanguageChips(props) {
  const { language } = useLanguage();
  return (
    <Chips
      label={t`Language`}
      grow
      options={OPTIONS}
      value={language}
      onChange={choose}
      {...props}
    />
  );
}

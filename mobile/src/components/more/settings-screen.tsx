import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/card';
import { ListCard, ListRow } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { settingsSchema, type Settings } from '@/domain/settings';
import { updateSettings, useSetting } from '@/stores/settings';

import { UnitsCard } from './units-card';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { defaultModel, language, appearance } = settingsSchema.shape;
  return (
    <Screen title={t('more.settings.title')} headerLeft={<BackButton />}>
      <ScreenScroll>
        <UnitsCard />
        <SettingChoices
          name="defaultModel"
          options={defaultModel.options}
          describeOption={(model) => ({
            title: t(`models.${model}`),
            subtitle: t(`more.settings.modelDescriptions.${model}`),
          })}
        />
        <SettingChoices
          name="language"
          options={language.options}
          describeOption={(option) => ({ title: t(`more.settings.languages.${option}`) })}
        />
        <SettingChoices
          name="appearance"
          options={appearance.options}
          describeOption={(option) => ({ title: t(`more.settings.appearances.${option}`) })}
        />
      </ScreenScroll>
    </Screen>
  );
}

type ChoiceName = 'defaultModel' | 'language' | 'appearance';

interface SettingChoicesProps<Name extends ChoiceName> {
  name: Name;
  options: Settings[Name][];
  describeOption: (option: Settings[Name]) => { title: string; subtitle?: string };
}

function SettingChoices<Name extends ChoiceName>({
  name,
  options,
  describeOption,
}: SettingChoicesProps<Name>) {
  const { t } = useTranslation();
  const value = useSetting(name);
  const choiceName: ChoiceName = name;
  const title = t(`more.settings.${choiceName}`);
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option}
              isSelected={option === value}
              onPress={() => updateSettings({ [name]: option })}
              {...describeOption(option)}
            />
          ))}
        </ListCard>
      </View>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import packageJson from '../../package.json';

function Section({
  title,
  paragraphs,
}: {
  title: string;
  paragraphs: string[];
}): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {paragraphs.map(text => (
        <AppText key={text} color="textSecondary">
          {text}
        </AppText>
      ))}
    </Card>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const privacyParagraphs =
    Platform.OS === 'android'
      ? [t('about.privacy'), t('about.androidScanner')]
      : [t('about.privacy')];
  return (
    <Screen title={t('about.title')}>
      <View>
        <AppText variant="headline" color="accent" align="center">
          Dokufit
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('about.version', { version: packageJson.version })}
        </AppText>
      </View>
      <Section title={t('about.privacyTitle')} paragraphs={privacyParagraphs} />
      <Section
        title={t('about.independenceTitle')}
        paragraphs={[t('about.independence')]}
      />
      <Section title={t('about.fontsTitle')} paragraphs={[t('about.fonts')]} />
    </Screen>
  );
}

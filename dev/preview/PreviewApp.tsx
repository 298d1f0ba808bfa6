import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '@/i18n';
import { App } from '../../App';
import { createBrowserServices } from './browserServices';

const servicesPromise = createBrowserServices();

export function PreviewApp(): ReactNode {
  const services = use(servicesPromise);
  const { language } = useTranslation(undefined, { i18n }).i18n;
  // react-native-web resolves start and end from these attributes, not from the direction style.
  const localeAttributes = { dir: i18n.dir(language), lang: language };
  return (
    <View {...localeAttributes} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

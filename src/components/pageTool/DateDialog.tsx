import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { useServices } from '@/contexts/AppContext';
import {
  createDateContent,
  DATE_FORMATS,
  formatDateFields,
  getRegionDateFormat,
  parseDateFields,
  type DateContent,
} from '@/engine/edit/dateAnnotation';
import { spacing } from '@/theme';

const FIELD_NAMES = ['day', 'month', 'year'] as const;

interface Props {
  /** Without it, the date is today. */
  initialContent?: DateContent;
  onSubmit: (content: DateContent) => void;
  onClose: () => void;
}

/** Keeps "7 Jan 2027" in the order that the page shows, within a right-to-left layout. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

function DateForm({ initialContent, onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const [fields, setFields] = useState(() =>
    formatDateFields(
      initialContent ? parseISO(initialContent.isoDate) : new Date(),
    ),
  );
  const [dateFormat, setDateFormat] = useState(
    () =>
      initialContent?.dateFormat ??
      getRegionDateFormat(deviceLocale.getRegionCode()),
  );
  const result = parseDateFields(fields);

  function submitDate(): void {
    if (result.isValid) {
      onClose();
      onSubmit(createDateContent(result.date, dateFormat));
    }
  }

  return (
    <>
      <View style={styles.fields}>
        {FIELD_NAMES.map(name => (
          <View
            key={name}
            style={name === 'year' ? styles.wideField : styles.field}
          >
            <TextField
              label={t(`pageTool.date.${name}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={fields[name]}
              onChangeText={text => setFields({ ...fields, [name]: text })}
            />
          </View>
        ))}
      </View>
      {result.isValid ? (
        <ChipGroup
          label={t('pageTool.date.format')}
          options={DATE_FORMATS.map(value => ({
            value,
            label: isolateLeftToRight(format(result.date, value)),
          }))}
          value={dateFormat}
          onChange={setDateFormat}
        />
      ) : (
        <Notice
          tone="danger"
          message={t(`pageTool.date.errors.${result.errorCode}`)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          label={t('common.save')}
          disabled={!result.isValid}
          onPress={submitDate}
        />
      </ButtonRow>
    </>
  );
}

export function DateDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('pageTool.add.kinds.date')} onClose={props.onClose}>
      <DateForm {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 2 },
  wideField: { flex: 3 },
});

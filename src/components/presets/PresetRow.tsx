import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { getPresetName } from '@/data/presetNames';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import type { Preset } from '@/types/preset';

/** Keeps the width before the height in right-to-left text. */
const LEFT_TO_RIGHT_TIMES = '\u200E×\u200E';

type Props = Omit<ComponentProps<typeof ListRow>, 'label' | 'description'> & {
  preset: Preset;
};

export function PresetRow({ preset, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const { item, minBytes, maxBytes, pixelW, pixelH } = preset;
  const formatMinimum = useFormatSize();
  const formatLimit = useFormatSize(preset);

  const details: string[] = [t(`presets.items.${item}`)];
  if (pixelW !== null) {
    const dimensions = `${pixelW}${LEFT_TO_RIGHT_TIMES}${pixelH}`;
    details.push(t('presets.pixelSize', { dimensions }));
  }
  if (maxBytes !== null) {
    const max = formatLimit(maxBytes);
    details.push(
      minBytes === null
        ? t('presets.maxSize', { max })
        : t('presets.sizeRange', { min: formatMinimum(minBytes), max }),
    );
  }

  return (
    <ListRow
      {...rowProps}
      label={getPresetName(preset, t)}
      description={joinDetails(details)}
    />
  );
}

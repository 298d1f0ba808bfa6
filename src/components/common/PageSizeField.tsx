import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageSize } from '@/types/export';
import { ChipGroup } from './ChipGroup';

const PAGE_SIZES: PageSize[] = ['A4', 'Letter', 'original'];

interface Props {
  label: string;
  value: PageSize;
  onChange: (pageSize: PageSize) => void;
}

export function PageSizeField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...props}
      options={PAGE_SIZES.map(value => ({
        value,
        label: t(`export.pageSizes.${value}`),
      }))}
    />
  );
}

import { useServices, useSettingsStore } from '@/contexts/AppContext';
import type { PageSize } from '@/types/export';
import { getRegionPageSize } from '@/utils/regionPageSize';

export function useDefaultPageSize(): PageSize {
  const { deviceLocale } = useServices();
  const { settings } = useSettingsStore();
  return (
    settings.defaultPageSize ?? getRegionPageSize(deviceLocale.getRegionCode())
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Sheet } from '@/components/ui/Sheet';
import type { EntryData } from '@/domain/records';

import { FillActions } from './FillActions';
import { FillDayList } from './FillDayList';
import { useFillSelection } from './useFillSelection';

/** A longer list scrolls by itself, which keeps the buttons in view. */
const MAX_LIST_HEIGHT_RATIO = 0.4;

interface MissedDaysSheetProps {
  entries: readonly EntryData[];
  subtitle: string;
  onFilled: () => void;
  onClose: () => void;
  /** A further action under the two that fill. */
  children?: ReactNode;
}

export function MissedDaysSheet({
  entries,
  subtitle,
  onFilled,
  onClose,
  children,
}: MissedDaysSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const selection = useFillSelection(entries);

  return (
    <Sheet title={t('fill.title')} subtitle={subtitle} hasContentGestures onClose={onClose}>
      <ScrollView nestedScrollEnabled style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}>
        <FillDayList selection={selection} />
      </ScrollView>
      <FillActions selection={selection} onFilled={onFilled} />
      {children}
    </Sheet>
  );
}

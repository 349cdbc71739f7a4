import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Tile } from '@/components/ui/Tile';
import { TimeChip } from '@/components/ui/TimeChip';
import { Touchable } from '@/components/ui/Touchable';
import { sessionTiles } from '@/constants/icons';
import { sizes } from '@/constants/layout';
import type { LocalTime } from '@/domain/dates';
import type { Session } from '@/domain/records';

interface ReminderRowProps {
  title: string;
  session: Session;
  isEnabled: boolean;
  time: LocalTime;
  onToggle: (isEnabled: boolean) => void;
  onTimeChange: (time: LocalTime) => void;
}

export function ReminderRow({
  title,
  session,
  isEnabled,
  time,
  onToggle,
  onTimeChange,
}: ReminderRowProps) {
  const controls = (
    <>
      {isEnabled && <TimeChip title={title} value={time} onChange={onTimeChange} />}
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={isEnabled}
        onPress={() => onToggle(!isEnabled)}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isEnabled} />
      </Touchable>
    </>
  );

  return <Row leading={<Tile {...sessionTiles[session]} />} title={title} trailing={controls} />;
}

const styles = StyleSheet.create({
  switch: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

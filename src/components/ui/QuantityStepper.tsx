import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { parseQuantity, QTY_STEP_ML, stepQuantity } from '@/domain/quantity';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/device/haptics';

import { Bottle } from './Bottle';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { FigureInput } from './FigureInput';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_FULL_SIZE_LENGTH = '1,000'.length;

interface QuantityStepperProps {
  /** The field's text, which may be invalid. */
  value: string;
  onChange: (value: string) => void;
  /** Where a step starts while `value` is invalid. */
  fallbackQtyMl: number;
  /** The line under the figure, such as the amount. */
  caption: ReactNode;
  /** Distinguishes the controls for a screen reader where a screen has several steppers. */
  labelPrefix?: string;
  error?: string;
}

export function QuantityStepper({
  value,
  onChange,
  fallbackQtyMl,
  caption,
  labelPrefix,
  error,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMl, formatNumber } = useFormatter();
  const isCompact = useIsCompactLayout();
  const parsed = parseQuantity(value);
  const qtyMl = parsed.ok ? parsed.qtyMl : fallbackQtyMl;
  const suggestedMl =
    !parsed.ok && parsed.error.code === 'likelyLitres' && parsed.error.suggestedMl;

  function prefixLabel(label: string): string {
    return labelPrefix ? `${labelPrefix}: ${label}` : label;
  }

  function renderStepButton(direction: 1 | -1): ReactNode {
    const nextQtyMl = stepQuantity(qtyMl, direction);
    const labelKey = direction > 0 ? 'common.stepper.increase' : 'common.stepper.decrease';
    return (
      <IconButton
        icon={direction > 0 ? 'add' : 'remove'}
        label={prefixLabel(t(labelKey, { step: formatMl(QTY_STEP_ML) }))}
        color="onPrimaryTint"
        disabled={nextQtyMl === null}
        onPress={() => {
          playSelectionHaptic();
          onChange(formatNumber(nextQtyMl ?? qtyMl));
        }}
        style={[styles.stepButton, { backgroundColor: colors.primaryTint }]}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        {!isCompact && <Bottle qtyMl={qtyMl} />}
        <View style={styles.stepper}>
          {renderStepButton(-1)}
          <View style={styles.readout}>
            <View style={styles.figure}>
              <FigureInput
                label={prefixLabel(t('common.stepper.quantity'))}
                variant={value.length > MAX_FULL_SIZE_LENGTH ? 'heading' : 'figure'}
                placeholder="0"
                value={value}
                onChangeText={onChange}
                onBlur={() => onChange(parsed.ok ? formatNumber(parsed.qtyMl) : value)}
              />
              <Text
                variant="bodyStrong"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
                aria-hidden
                style={styles.unit}
              >
                {t('common.ml')}
              </Text>
            </View>
            <Text variant="captionStrong" color="textMuted" align="center">
              {caption}
            </Text>
          </View>
          {renderStepButton(1)}
        </View>
      </View>
      <FieldError message={error} />
      {error && suggestedMl ? (
        <Button
          variant="tinted"
          label={t('validation.quantity.useSuggestion', { quantity: formatMl(suggestedMl) })}
          onPress={() => onChange(formatNumber(suggestedMl))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepButton: { width: sizes.stepper, height: sizes.stepper, borderRadius: radii.pill },
  readout: { flex: 1 },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  unit: { paddingTop: spacing.md },
});

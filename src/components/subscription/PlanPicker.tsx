import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { fixedColors, radius, spacing, touchTarget } from '../../theme';
import type { Plan } from '../../types/billing';
import { Card, Icon, QuantityText, Text, Touchable } from '../ui';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan | null;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

const { paywall } = messages.subscription;

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={paywall.plans} style={styles.plans}>
      {plans.map((plan) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-label={paywall.planLabel(plan.title, plan.price, paywall.periods[plan.period])}
          aria-checked={plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        >
          <PlanCard plan={plan} isSelected={plan === selectedPlan} />
        </Touchable>
      ))}
    </View>
  );
}

function PlanCard({ plan, isSelected }: { plan: Plan; isSelected: boolean }): ReactElement {
  return (
    <Card
      variant={isSelected ? 'accent' : 'outlined'}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primaryLabel' : 'onSurfaceVariant'}
      />
      <View style={styles.texts}>
        <Text variant="subtitle">{plan.title}</Text>
        <QuantityText quantity={{ value: plan.price, unit: `/ ${paywall.periods[plan.period]}` }} />
      </View>
    </Card>
  );
}

/** Has the height of two plans, so loading causes no layout shift. */
export function PlanPickerSkeleton(): ReactElement {
  const barColor = { backgroundColor: usePalette().surfaceVariant };
  const card = (
    <Card style={styles.card}>
      <Icon name="ellipse" size={24} color="surfaceVariant" />
      <View style={styles.texts}>
        <View style={[styles.skeletonBar, barColor]} />
        <View style={[styles.skeletonBar, barColor]} />
      </View>
    </Card>
  );

  return (
    <View accessible role="progressbar" aria-label={paywall.loadingPlans} style={styles.plans}>
      {card}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.driving,
    paddingVertical: spacing.sm,
  },
  // The padding compensates for `borderWidth`, so the card's size is constant.
  selectedCard: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: fixedColors.primary,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  skeletonBar: { width: '32%', height: spacing.lg, borderRadius: radius.pill },
});

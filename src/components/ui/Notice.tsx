import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { FadeInView } from './FadeInView';
import { IconMessage, type IconMessageProps } from './IconMessage';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import { spacing } from '../../theme';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface NoticeProps extends IconMessageProps {
  action?: NoticeAction;
  dismissAction?: NoticeAction;
}

/** A card over the map that explains a condition and offers the next step. */
export function Notice({
  action,
  dismissAction,
  body,
  ...messageProps
}: NoticeProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();
  const isBodyHidden = useAreControlsCondensed() || (isCompact && isLandscape);

  return (
    <FadeInView>
      <Card variant="floating" style={isCompact ? styles.compactCard : styles.card}>
        <IconMessage {...messageProps} body={isBodyHidden ? undefined : body} />
        {action && (
          <View style={styles.actions}>
            {dismissAction && <Button variant="tonal" {...dismissAction} style={styles.action} />}
            <Button {...action} style={styles.action} />
          </View>
        )}
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  compactCard: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import licenses from './licenses.json';
import { spacing } from '../../theme';
import { Card, Divider, Icon, Text, Touchable } from '../ui';

interface LicenseRowProps {
  packageLicense: (typeof licenses.packages)[number];
  isExpanded: boolean;
  onPress: () => void;
}

export function LicenseRow({ packageLicense, isExpanded, onPress }: LicenseRowProps): ReactElement {
  const { name, license, paragraphIndexes } = packageLicense;

  return (
    <View>
      <Touchable
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {license}
          </Text>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="onSurfaceVariant"
        />
      </Touchable>
      {isExpanded && (
        <Card variant="inset" style={styles.licenseText}>
          {paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="caption" color="onSurfaceVariant">
              {licenses.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Card>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  licenseText: { gap: spacing.sm, marginBottom: spacing.md },
});

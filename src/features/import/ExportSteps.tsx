import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { openLink } from '@/components/openLink';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

const SERVICES = {
  Goodreads: {
    url: 'https://www.goodreads.com/review/import',
    steps: [
      'On the Goodreads website, open My Books, then Import and export.',
      'Tap Export Library and wait for the link.',
      'Download the file and choose it here.',
    ],
  },
  StoryGraph: {
    url: 'https://app.thestorygraph.com/user-export',
    steps: [
      'In StoryGraph, open Manage Account, then Export StoryGraph Library.',
      'Tap Generate export and wait for the link.',
      'Download the file and choose it here.',
    ],
  },
};

type ServiceName = keyof typeof SERVICES;

const SEGMENTS = (Object.keys(SERVICES) as ServiceName[]).map((value) => ({ value, label: value }));

export function ExportSteps(): ReactElement {
  const styles = useStyles();
  const [serviceName, setServiceName] = useState<ServiceName>('Goodreads');
  const { url, steps } = SERVICES[serviceName];

  return (
    <View style={styles.section}>
      <SegmentedControl
        accessibilityLabel="Where your books are"
        segments={SEGMENTS}
        value={serviceName}
        onChange={setServiceName}
      />
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Text
                variant="badge"
                color="accentText"
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
        <Button
          label={`Open ${serviceName}`}
          icon={ExternalLink}
          variant="secondary"
          size="small"
          onPress={() => openLink(url)}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.md },
  card: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/common/Button';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Text } from '../../components/common/Text';
import { DISCLAIMER, NO_BREAK_SPACE } from '../../constants/text';
import { colors, radii, spacing } from '../../constants/theme';
import { NeutralIllustration, PrivacyIllustration, PurposeIllustration } from './illustrations';

const PANELS = [
  {
    Illustration: PurposeIllustration,
    title: `You, compared with${NO_BREAK_SPACE}you`,
    text: 'See what is different today, this week and this month, against your own usual.',
  },
  {
    Illustration: PrivacyIllustration,
    title: 'It all stays here',
    text: 'No account, no ads and no tracking. Selfsame never goes online, so your health data stays on this iPhone.',
  },
  { Illustration: NeutralIllustration, title: 'Changes, not verdicts', text: DISCLAIMER },
];

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const bottomInset = useSafeAreaInsets().bottom;
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === PANELS.length - 1;
  const illustrationSize = Math.min(width - 2 * spacing.gutter, height * 0.38);

  function showNextPanel(): void {
    pager.current?.scrollTo({ x: (panelIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <ScreenFrame washHeight={height * 0.6}>
      <Text variant="row" align="center" style={styles.name}>
        Selfsame
      </Text>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        testID="welcome-pager"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPanelIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PANELS.map(({ Illustration, title, text }) => (
          <ScrollView
            key={title}
            style={{ width }}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.panel}
          >
            <View style={styles.illustration}>
              <Illustration size={illustrationSize} />
            </View>
            <View style={styles.texts}>
              <Text role="heading" variant="title" align="center">
                {title}
              </Text>
              <Text variant="lead" color="textSecondary" align="center">
                {text}
              </Text>
            </View>
          </ScrollView>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
        <View
          accessible
          role="img"
          aria-label={`Page ${panelIndex + 1} of ${PANELS.length}`}
          style={styles.indicator}
        >
          {PANELS.map(({ title }, index) => (
            <View key={title} style={[styles.dash, index === panelIndex && styles.currentDash]} />
          ))}
        </View>
        {isLastPanel ? (
          <Button title="Connect Health" onPress={() => navigation.navigate('HealthPermission')} />
        ) : (
          <Button title="Next" onPress={showNextPanel} />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.lg },
  panel: { flexGrow: 1, paddingHorizontal: spacing.lg },
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  texts: { gap: spacing.sm, minHeight: 168 },
  footer: { gap: spacing.section, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dash: { width: 24, height: 4, borderRadius: radii.round, backgroundColor: colors.outline },
  currentDash: { backgroundColor: colors.text },
});

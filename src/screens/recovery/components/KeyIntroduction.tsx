import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Header, IconTile, Screen, Text } from '../../../components';
import type { IconComponent } from '../../../components';
import { createStyles } from '../../../theme';
import { FactList } from './FactList';
import type { Fact } from './FactList';

interface KeyIntroductionProps {
  title: string;
  icon: IconComponent;
  headline: string;
  facts: Fact[];
  footer: ReactNode;
}

export function KeyIntroduction({
  title,
  icon,
  headline,
  facts,
  footer,
}: KeyIntroductionProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <View style={styles.hero}>
        <IconTile icon={icon} size={80} round />
        <Text variant="heading3" align="center" role="heading">
          {headline}
        </Text>
      </View>
      <FactList facts={facts} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
}));

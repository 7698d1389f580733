import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../components';
import { useStyles } from '../theme';

import { SCREENS } from './screens';

const useNoBadge = () => 0;

function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // The button's key is the tab's name, so this is the same hook on every render.
  const { useBadgeCount = useNoBadge } = SCREENS[tab.name];
  const badgeCount = useBadgeCount();
  const label = t(tab.labelKey);
  const color = isSelected ? 'primary' : 'muted';

  return (
    <Touchable
      role="tab"
      label={badgeCount ? t('shell.tabs.withBadge', { label, badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size="lg" color={color} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, size, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: -spacing.xs, left: size.icon.lg - spacing.sm },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccountsTab } from './AccountsTab';
import { ClockTab } from './ClockTab';
import { Chip, ChipRow, PANEL_COLORS, Row } from './controls';
import { InboxTab } from './InboxTab';
import { PhoneTab } from './PhoneTab';
import { TagsTab } from './TagsTab';
import { useSimulatorValue } from './useSimulatorValue';

const TABS = {
  Accounts: AccountsTab,
  Tags: TagsTab,
  Phone: PhoneTab,
  Inbox: InboxTab,
  Clock: ClockTab,
};

export function SimulatorPanel({ simulator, initialTabName = 'Accounts', onClose }) {
  const [tabName, setTabName] = useState(initialTabName);
  const isSirenOn = useSimulatorValue(simulator, 'isSirenOn');
  const Tab = TABS[tabName];

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Row
          title="Device simulator"
          detail={isSirenOn ? 'The siren is sounding.' : 'Not a part of the app.'}
        >
          {onClose ? <Chip label="Close" onPress={onClose} /> : null}
        </Row>
        <ChipRow>
          {Object.keys(TABS).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === tabName}
              onPress={() => setTabName(name)}
            />
          ))}
        </ChipRow>
      </View>
      <ScrollView key={tabName} contentContainerStyle={styles.content}>
        <Tab simulator={simulator} onDone={() => onClose?.()} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: 16, backgroundColor: PANEL_COLORS.background },
  header: { gap: 12, padding: 14, borderBottomWidth: 1, borderColor: PANEL_COLORS.surface },
  content: { gap: 16, padding: 14 },
});

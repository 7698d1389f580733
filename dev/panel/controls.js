import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

/** The simulator is always dark gray, to distinguish it from the app. */
export const PANEL_COLORS = {
  background: '#17191F',
  surface: '#262A33',
  text: '#F2F3F5',
  muted: '#A3A9B5',
  accent: '#FFC861',
};

export function Chip({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selectedChip,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.chipLabel, isSelected && styles.selectedChipLabel]}>{label}</Text>
    </Pressable>
  );
}

export function ChipRow({ children }) {
  return <View style={styles.chipRow}>{children}</View>;
}

/** `options` maps each label to its value. */
export function Choice({ title, options, value, onChange }) {
  return (
    <Section title={title}>
      <ChipRow>
        {Object.entries(options).map(([label, optionValue]) => (
          <Chip
            key={label}
            label={label}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.sectionTitle}>{title}</Text>
      {children}
    </View>
  );
}

export function Row({ title, detail, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.rowText}>
        <Text style={styles.rowTitle}>{title}</Text>
        {detail ? <Note>{detail}</Note> : null}
      </View>
      {children}
    </View>
  );
}

export function Note({ children }) {
  return (
    <Text selectable style={styles.note}>
      {children}
    </Text>
  );
}

export function Input({ label, ...props }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={PANEL_COLORS.muted}
      autoCapitalize="none"
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.surface,
  },
  selectedChip: { backgroundColor: PANEL_COLORS.accent },
  pressed: { opacity: 0.6 },
  chipLabel: { fontSize: 13, fontWeight: '600', color: PANEL_COLORS.text },
  selectedChipLabel: { color: PANEL_COLORS.background },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  section: { gap: 8 },
  sectionTitle: { fontSize: 12, fontWeight: '700', color: PANEL_COLORS.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rowText: { flex: 1 },
  rowTitle: { fontSize: 14, fontWeight: '600', color: PANEL_COLORS.text },
  note: { fontSize: 12, lineHeight: 17, color: PANEL_COLORS.muted },
  input: {
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: 8,
    color: PANEL_COLORS.text,
    backgroundColor: PANEL_COLORS.surface,
  },
});

import { useState, type ReactElement } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/date-time-picker';

const formats = {
  date: {
    label: 'Date (YYYY-MM-DD)',
    pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
  },
  time: { label: 'Time (HH:mm)', pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

/** A dialog in which the value is typed. */
export function StandInDateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  const [text, setText] = useState(props.value);
  const { label, pattern } = formats[props.mode];

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.label}>{label}</Text>
          <TextInput
            testID="picker-value"
            aria-label={label}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.actions}>
            <Pressable
              testID="picker-cancel"
              role="button"
              onPress={props.onCancel}
            >
              <Text style={styles.action}>Cancel</Text>
            </Pressable>
            <Pressable
              testID="picker-confirm"
              role="button"
              disabled={!pattern.test(text)}
              onPress={() => props.onConfirm(text)}
            >
              <Text style={styles.action}>OK</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#0F172A80',
  },
  dialog: { gap: 12, padding: 20, borderRadius: 20, backgroundColor: '#FFF' },
  label: { fontSize: 15, color: '#475569' },
  input: {
    padding: 12,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: '#CBD5E1',
    fontSize: 22,
    color: '#0F172A',
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { padding: 14, fontSize: 17, fontWeight: '600', color: '#0B6FA1' },
});

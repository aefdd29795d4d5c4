import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { fontFor } from '../../styles/fontFor';
import { colors } from '../../styles/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';

function Affix({ content }) {
  if (typeof content !== 'string') return content ?? null;
  return (
    <AppText variant="label" tone="dim">
      {content}
    </AppText>
  );
}

export default function Field({
  label,
  hideLabel,
  beside,
  error,
  help,
  prefix,
  suffix,
  icon,
  secure,
  numeric,
  align,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const fontFamily = fontFor(input.value || input.placeholder, 'bold', numeric);
  const trackFocus = (hasFocus, listener) => (event) => {
    setFocused(hasFocus);
    listener?.(event);
  };
  return (
    <FieldFrame
      label={hideLabel || beside ? null : label}
      disabled={input.editable === false}
      {...{ beside, error, help, focused, style }}
    >
      {icon ? <Icon name={icon} size={20} tone="dim" /> : null}
      <Affix content={prefix} />
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode={numeric && !input.keyboardType ? 'decimal' : undefined}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.dim}
        secureTextEntry={secure && !revealed}
        selectionColor={colors.accent}
        style={[styles.input, input.multiline && styles.lines, { fontFamily, textAlign: align }]}
        onFocus={trackFocus(true, onFocus)}
        onBlur={trackFocus(false, onBlur)}
        {...input}
      />
      <Affix content={suffix} />
      {secure ? (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
          size={20}
          tone="muted"
          style={styles.reveal}
          onPress={() => setRevealed(!revealed)}
        />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Under 16 points, Safari on an iPhone zooms the page when a field takes focus.
  input: {
    color: colors.text,
    flex: 1,
    fontSize: 16,
    minHeight: 50,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  lines: { minHeight: 76, paddingVertical: 12, textAlignVertical: 'top' },
  reveal: { marginRight: -10 },
});

import { colors, size, space, type } from '../../shared/theme.js';

const STYLE = {
  minHeight: size.control - 2,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colors.edge}`,
  borderRadius: size.radius,
  background: colors.surface,
  color: colors.text,
  font: `${type.heading.fontSize}px ${type.heading.fontFamily}`,
};

/** @param {{ label: string, value: string, onChange: (value: string) => void }} props */
export function TimePicker({ label, value, onChange }) {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={STYLE}
    />
  );
}

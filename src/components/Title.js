import { Text } from './Text.js';

/**
 * A screen's one top-level heading.
 * @param {{ children: string }} props
 */
export function Title({ children }) {
  return (
    <Text role="heading" variant="title">
      {children}
    </Text>
  );
}

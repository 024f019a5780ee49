import { Text } from './Text.js';

/**
 * A screen's one top-level heading.
 * @param {{ children: string }} props
 */
export function Title({ children }) {
  return (
    <Text role="heading" aria-level={1} variant="title">
      {children}
    </Text>
  );
}

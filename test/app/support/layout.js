// Nothing lays views out under Jest, so each is told once that it fills a phone.
import { View } from 'react-native';

const unmeasured = new Set();

Object.assign(View.prototype, {
  componentDidMount() {
    if (this.props.onLayout) unmeasured.add(this);
  },
  componentDidUpdate(before) {
    if (this.props.onLayout && !before.onLayout) unmeasured.add(this);
  },
  componentWillUnmount() {
    unmeasured.delete(this);
  },
});

export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  for (const view of [...unmeasured]) {
    unmeasured.delete(view);
    view.props.onLayout?.({ nativeEvent });
  }
}

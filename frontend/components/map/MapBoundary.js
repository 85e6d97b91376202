import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../kit';

/** A map that cannot be drawn, as in a browser without WebGL, must not take the ride with it. */
export class MapBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onFail?.();
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={[StyleSheet.absoluteFill, styles.centered, this.props.insets]}>
        <Text variant="small">The map cannot be drawn on this device.</Text>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});

import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { failures } from '@/shared/copy/failures';
import { arrange, colors, spacing } from '@/shared/theme';

export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View role="alert" style={styles.screen}>
        <EmptyCard
          {...failures.crash}
          action={{ label: 'Try again', onPress: () => reloadAppAsync() }}
        />
      </View>
    );
  }
}

/** A navigator's `screenLayout`, so that a screen that crashes leaves the others standing. */
export const withinBoundary = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

const styles = StyleSheet.create({
  screen: { ...arrange.center, flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});

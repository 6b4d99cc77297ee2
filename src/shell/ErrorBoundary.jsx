import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { reportCrash } from '@/services/server/reportCrash';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { failures } from '@/shared/copy/failures';
import { MemberDataContext } from '@/shared/state/useMemberData';
import { arrange, colors, spacing } from '@/shared/theme';

export class ErrorBoundary extends Component {
  static contextType = MemberDataContext;

  state = { hasFailed: false };

  static getDerivedStateFromError(error) {
    return { hasFailed: true, reason: error instanceof ReadableError ? error.message : undefined };
  }

  componentDidCatch(error) {
    if (!this.state.reason) reportCrash(error, this.props.screen);
  }

  async startOver() {
    // Offline, the stored replies are all that she has.
    if (onlineManager.isOnline()) await this.context?.forgetReplies().catch(reportProblem);
    await reloadAppAsync();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View role="alert" style={styles.screen}>
        <EmptyCard
          title={failures.crash.title}
          message={this.state.reason ?? failures.crash.message}
          action={{ label: 'Try again', onPress: () => this.startOver() }}
        />
      </View>
    );
  }
}

/** A navigator's `screenLayout`, so that a screen that crashes leaves the others standing. */
export const withinBoundary = ({ route, children }) => (
  <ErrorBoundary screen={route.name}>{children}</ErrorBoundary>
);

const styles = StyleSheet.create({
  screen: { ...arrange.center, flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});

import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServicesContext } from '../../hooks/useServices';
import { useTheme } from '../../theme';

import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </View>
  );
}

/** Reports a render error to the crash reporter, and offers to mount its children again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

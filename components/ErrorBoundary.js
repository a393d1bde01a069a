import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** Replaces a tree that failed to render with a notice that mounts it again. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

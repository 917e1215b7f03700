// The sign-in screen imports these alone, so that a first visit does not fetch every control.
export { default as Banner } from './Banner';
export { default as Button } from './Button';
export { default as Card } from './Card';
export { default as Chips } from './Chips';
export { default as CrashGuard } from './CrashGuard';
export { default as Deferred } from './Deferred';
export { default as FeedbackLayer } from './FeedbackLayer';
export { default as Icon } from './Icon';
export { default as Spinner } from './Spinner';
export { default as Starting } from './Starting';
export { default as Text } from './Text';
export { default as TextField } from './TextField';
export { explainFailure } from '../../platform/failures';
export { clearFeedback, confirm, confirmDiscard, toast } from './feedback';
export { reloadAction } from './reloadAction';
export { useAction } from './useAction';
export { useRoom } from './useRoom';
export { useSubmit } from './useSubmit';

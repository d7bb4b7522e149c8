export { useFeatureGate } from '../premium/useFeatureGate';

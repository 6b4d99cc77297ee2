import { selectionAsync } from 'expo-haptics';
import { reportProblem } from '../reportProblem';

export function tapFeedback() {
  selectionAsync().catch(reportProblem);
}

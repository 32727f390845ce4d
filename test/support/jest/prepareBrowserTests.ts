import { buildStage } from '../../../dev/rig/builtPages';
import prepareServerTests from './prepareServerTests';

export default async function prepareBrowserTests() {
  await Promise.all([buildStage(), prepareServerTests()]);
}

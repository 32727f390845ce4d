import { buildStage } from '../../../dev/rig/builtPages';
import createTemplateDatabase from './createTemplateDatabase';

export default async function prepareBrowserTests() {
  await Promise.all([buildStage(), createTemplateDatabase()]);
}

import { XML } from 'expo/config-plugins';

import { setUpAndroidProject } from './androidProject';
import withDataExtractionRules from '../../plugins/withDataExtractionRules';

const project = setUpAndroidProject();

beforeEach(() => project.applyPlugin(withDataExtractionRules));

it('references the rules from the application element', () => {
  expect(project.readFile('app/src/main/AndroidManifest.xml')).toMatch(
    /<application [^>]*android:dataExtractionRules="@xml\/data_extraction_rules"/,
  );
});

it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
  const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

  const rules = await XML.parseXMLAsync(
    project.readFile('app/src/main/res/xml/data_extraction_rules.xml'),
  );

  expect(rules).toHaveProperty(
    ['data-extraction-rules', section],
    [{ exclude: expectedDomains.map((domain) => ({ $: { domain, path: '.' } })) }],
  );
});

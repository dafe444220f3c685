import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openApp } from '../support/app-state';
import { chooseFile } from '../support/choose-file';
import { expect, test } from '../support/fixtures';
import { getRequiredSetting } from '../support/replay-server';
import { expectSpotOrder, getButton } from '../support/screens';

const SHORTENED_NAME = 'Kerhillio, second car park, past the li…';

for (const fileName of ['spots.kml', 'SPOTS.KML']) {
  test(`${fileName} gives four places, of which three are added`, async ({ page }) => {
    const directory = getRequiredSetting('CAPTURES_DIRECTORY');
    const content = readFileSync(path.join(directory, 'imports', 'spots.kml'));
    await openApp(page, {});
    await chooseFile(page, () => getButton(page, 'Import spots').click(), fileName, content);

    const list = page.getByTestId('spot-candidates');
    await expect(list).toContainText(
      `4 places in “${fileName}”. 1 route or area was left out. 1 entry with no position was left out.`,
    );
    await expect(
      list.getByRole('checkbox', { name: `Erdeven, 70 m from ${SHORTENED_NAME}` }),
    ).not.toBeChecked();
    await getButton(page, 'Add 3 spots').click();
    await expectSpotOrder(page, ['Gâvres & sa petite mer', SHORTENED_NAME, 'Spot 1']);
  });
}

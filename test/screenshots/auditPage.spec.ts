import {expect, test} from '@playwright/test';
import {auditPage} from './auditPage';

const FULL_SIZE = 'style="width: 44px; height: 44px"';

const VIOLATING_MARKUP = {
  role: `<div tabindex="0" ${FULL_SIZE}>Save</div>`,
  'button-name': `<button ${FULL_SIZE}></button>`,
  'target-size': '<button style="width: 44px; height: 43px">Save</button>',
  'color-contrast': '<div dir="auto" style="color: #888">Saved</div>',
  overflow: `<div dir="auto">${'Linden'.repeat(20)}</div>`,
};

for (const [rule, markup] of Object.entries(VIOLATING_MARKUP)) {
  test(`the audit reports a violation of ${rule}`, async ({page}) => {
    await page.setContent(markup);

    expect(await auditPage(page)).toEqual([expect.stringMatching(`^${rule}:`)]);
  });
}

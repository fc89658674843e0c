import { linkOpener, linksToEveryScreen } from './every-screen';
import { pdfText, printedPdf } from './printed';
import { loadPseudoLocale } from './pseudo-locale';
import { shownOn } from './shown';
import { button, choose, field, fill } from './stock-steps';
import { accountAt, newEmail, password } from './support/api';
import { expect, phone, tablet, test } from './support/fixtures';
import { signInAs } from './support/sign-in';

test.use({ locale: 'fr-FR' });

test('the screens follow the device until the user chooses, on every device of theirs', async ({
  page,
  owner,
  newDevice,
}) => {
  await page.goto('settings');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await button(page, /^Langue/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(button(page, /^Language/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Language/)).toBeVisible();

  const other = await newDevice(owner);
  await other.goto(page.url());
  await expect(button(other, /^Language/)).toBeVisible();
});

test('no screen shows text that bypasses the catalogue', async ({
  page,
  server,
}) => {
  test.slow();
  const bareStrings = await loadPseudoLocale(page);
  const bare: string[] = [];
  const look = async (link: string) =>
    bare.push(...(await bareStrings()).map(text => `${link}: ${text}`));

  for (const link of ['', 'join?code=abc', 'reset-password?code=abc']) {
    await page.goto(link);
    await expect(page.getByLabel(/^‹.*mot de passe›$/i).first()).toBeVisible();
    await look(link);
  }

  const created = await page.request.post('/practice-shops', {
    headers: { 'accept-language': 'fr' },
    timeout: 0,
  });
  const owner = accountAt(server.url, await created.json());
  const links = await linksToEveryScreen(owner);
  await signInAs(page, owner);
  await page.goto('home');
  await expect(page.getByLabel(/‹À jour›/).first()).toBeVisible();
  const open = linkOpener(page);
  for (const link of links) {
    await open(link);
    await look(link);
  }
  await page.setViewportSize(tablet);
  for (const link of ['home', 'till']) {
    await open(link);
    await look(link);
  }
  expect(bare).toEqual([]);
});

for (const [size, viewport] of Object.entries({ phone, tablet })) {
  test(`a day in French on a ${size}, from Create shop to Close register`, async ({
    page,
    shot,
  }) => {
    const { button: onTop, row, text } = shownOn(page);
    const press = (name: string | RegExp) => onTop(name).click();
    const goTo = (name: string) =>
      page.getByRole('navigation').getByText(name, { exact: true }).click();
    await page.setViewportSize(viewport);

    await page.goto('');
    await page.getByLabel('E-mail').fill(newEmail());
    await page.getByLabel('Mot de passe').fill(password);
    await press('Créer ma boutique');

    await goTo('Stock');
    await press('Ajouter un article');
    await fill(page, { Désignation: 'Manteau', 'Prix de vente': '49,50' });
    await choose(page, 'En dépôt');
    await press(/^Déposant Choisir/);
    await press('Nouveau déposant');
    await fill(page, { Nom: 'Camille Martin', Commission: '40' });
    await press('Enregistrer');
    await expect(onTop(/Déposant Camille Martin/)).toBeVisible();
    await press('Enregistrer');
    await expect(onTop(/Imprimer l’étiquette/)).toBeVisible();
    await goTo('Stock');
    await goTo('Stock');
    await press('Ajouter un article');
    await fill(page, { Désignation: 'Sac', 'Prix de vente': '1 200' });
    await press('Enregistrer');
    await expect(onTop(/Imprimer l’étiquette/)).toBeVisible();

    await goTo('Caisse');
    await field(page, 'Scanner ou chercher').fill('Manteau');
    await text('Manteau').click();
    await choose(page, 'Espèces');
    await text('50 €').click();
    await shot(`${size}-till`);
    await press('Encaisser 49,50 €');
    await expect(text('Monnaie à rendre')).toBeVisible();
    await expect(text('0,50 €')).toBeVisible();
    await shot(`${size}-change`);
    const receipt = await printedPdf(page, () => press('Imprimer'));
    expect(pdfText(receipt)).toMatch(/Manteau.*Total TTC 49,50 €/);
    await press('Nouvelle vente');

    await field(page, 'Scanner ou chercher').fill('Sac');
    await text('Sac').click();
    await choose(page, 'TPE');
    await press('Encaisser 1 200,00 €');
    await expect(text('Tapez ce montant sur le TPE')).toBeVisible();
    await shot(`${size}-terminal`);
    await press('Accepté');
    await press('Nouvelle vente');

    await goTo('Accueil');
    await expect(onTop(/^Ventes du jour.*1\s249,50\s€$/)).toBeVisible();
    await press(/Caisse non clôturée/);
    await expect(row('Espèces attendues')).toContainText('49,50 €');
    await page.getByLabel('Espèces comptées').fill('49,50');
    await press('Clôturer la caisse');
    await expect(text('Clôturer la caisse ?')).toBeVisible();
    await shot(`${size}-close`);
    await press('Clôturer la caisse');
    await expect(text(/^Caisse clôturée le /)).toBeVisible();
    await expect(row('Écart')).toContainText('Juste');
    await shot(`${size}-closed`);
  });
}

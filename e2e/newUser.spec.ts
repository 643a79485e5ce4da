import { buildReferenceSchedule } from '../test/support/reference/referenceSchedule';
import {
  clickButton,
  fillFields,
  openApp,
  SAMPLE_RECORDS,
  selectRadio,
  TODAY,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectStat, getDialog, getInstallment, getRow } from './support/locators';
import { STRINGS_BY_LOCALE } from './support/openScreen';

const formatDate = (day: string) => day.split('-').reverse().join('');

for (const [locale, strings] of Object.entries(STRINGS_BY_LOCALE)) {
  const { form, common } = strings;
  const formatRate = (rate: number) => (rate / 10_000).toLocaleString(locale);
  const formatAmount = (cents: number, options = {}) =>
    (cents / 100).toLocaleString(locale, {
      minimumFractionDigits: 2,
      useGrouping: true,
      ...options,
    });
  const formatMoney = (cents: number) =>
    formatAmount(cents, { style: 'currency', currency: 'EUR' });

  async function enterTerms(page, terms) {
    await selectRadio(page, strings.loan.rateType[terms.rateType]);
    if (terms.rateType === 'fixed')
      return fillFields(page, { [form.annualRate]: formatRate(terms.fixedRate) });

    await page
      .getByRole('combobox', { name: form.index, exact: true })
      .selectOption(terms.indexTenor);
    await clickButton(page, form.details);
    await fillFields(page, {
      [form.spread]: formatRate(terms.spread),
      [form.minRate]: formatRate(terms.minRate),
    });
    await fillFields(
      page,
      terms.rateType === 'mixed'
        ? {
            [form.fixedRate]: formatRate(terms.fixedRate),
            [form.fromStart.fixedMonths]: String(terms.fixedMonths),
          }
        : { [form.fromStart.rate]: formatRate(terms.initialVariableRate) },
    );
  }

  async function recordPrepayment(page, { amount, date, mode }) {
    await clickButton(page, strings.history.title);
    await clickButton(page, strings.history.add);
    await getRow(page, strings.prepayment.detail).click();
    await fillFields(page, {
      [common.amount]: formatAmount(amount),
      [strings.prepayment.paidOn]: formatDate(date),
    });
    await selectRadio(page, strings.prepayment.mode[mode]);
    await clickButton(page, common.save);
    await expect(getDialog(page)).toBeHidden();
    await clickButton(page, common.back);
  }

  async function enterLoan(page, loan) {
    await clickButton(page, strings.home.addFirst);
    await fillFields(page, {
      [form.name]: loan.name,
      [form.fromStart.principal]: formatAmount(loan.principal),
      [form.fromStart.term]: String(loan.termMonths),
      [form.fromStart.date]: formatDate(loan.startDate),
    });
    await enterTerms(page, loan.terms);
    await clickButton(page, common.save);

    for (const prepayment of loan.prepayments) await recordPrepayment(page, prepayment);
    if (loan.reviews.length > 0) {
      await clickButton(page, strings.fill.title);
      await page
        .getByRole('radio')
        .nth(loan.terms.indexLagMonths - 1)
        .click();
      await getRow(page, common.apply).click();
    }
  }

  test.describe(locale, () => {
    test.use({ locale });

    for (const loan of SAMPLE_RECORDS.loans) {
      test(`"${loan.name}", typed into the forms, has the reference balance on every screen`, async ({
        page,
      }) => {
        const paidRows = buildReferenceSchedule(loan).rows.filter(
          ({ dueDate }) => dueDate <= TODAY,
        );
        const { balance } = paidRows.at(-1);
        await openApp(page);
        await enterLoan(page, loan);

        await expectStat(page, strings.loan.outstanding, formatMoney(balance));
        await clickButton(page, strings.schedule.title);
        await expect(getInstallment(page, paidRows.length)).toContainText(formatAmount(balance));
        await page.goto('/');
        await expectStat(page, strings.loan.outstanding, formatMoney(balance));
      });
    }
  });
}

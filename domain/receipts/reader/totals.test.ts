import { read } from '../testing/receipts';

const expectAmount = (_, text, amount) => expect(read(text).amount).toBe(amount);

describe('the amount among its neighbours', () => {
  it.each([
    ['subtotal, tax and cash', 'SUBTOTAL 21.00|TAX 2.40|TOTAL 23.40|CASH 50.00', '23.40'],
    ['a total alone', 'TOTAL 23.40', '23.40'],
    ['change', 'Summe 7,15|Gegeben Bar 50,00|Rückgeld 42,85', '7.15'],
    ['change under an unknown label', 'TOTAL 3.40|CASH 50.00|BALANCE 46.60|BALANCE 46.60', '3.40'],
    ['total tax and total savings', 'TOTAL 12.99|TOTAL TAX 1.04|TOTAL SAVINGS 30.00', '12.99'],
    ['included tax that calls itself a total', 'Total 24.00|Total Tax Included 4.00', '24.00'],
    ['tax after the total in one row', 'Total 23.40 (incl. VAT 3.90)', '23.40'],
    ['cash and change in one row', 'Brot 3,10|Milch 1,20|Bar 10,00 Rückgeld 5,70|S 4,30', '4.30'],
    [
      'a tax table with its own sum',
      'zu zahlen 11,90|MwSt Netto Brutto|19% 1,90 10,00 11,90|Summe 1,90 10,00 11,90',
      '11.90',
    ],
    ['a total before tax', 'Total 100.00|VAT 20% 20.00|Total 120.00', '120.00'],
    ['rounding down', 'TOTAL 12.47|ROUNDING -0.02|CASH 12.45', '12.45'],
    ['rounding up with change', 'Totaal 9,98|Afronding 0,02|Te betalen 10,00|Contant 20,00|Terug 10,00', '10.00'],
    ['a rounded sum', 'TOTAL 12.47|ROUNDED 12.45', '12.45'],
    ['a price before the sale', 'Original total 80.00|Total 60.00', '60.00'],
    ['a discount', 'Total 80.00|Discount 60.00|Total 20.00', '20.00'],
    ['a tip', 'Amount 40.00|Tip 8.00|Total 48.00', '48.00'],
    ['a tip paid by card', 'Summe 36,50|Trinkgeld 3,50|Kartenzahlung 40,00', '40.00'],
    ['suggested tips', 'Total 40.00|Suggested gratuity|18% 7.20|Total 47.20|20% 8.00|Total 48.00', '40.00'],
    ['tips to choose in one row', 'Total 40.00|18%: Tip 7.20 Total 47.20|20%: Tip 8.00 Total 48.00', '40.00'],
    ['a split bill', 'TOTAL 50.00|VISA 25.00|VISA 25.00', '50.00'],
    ['a gift card', 'TOTAL 50.00|GIFT CARD 20.00|VISA 30.00|Card balance 80.00', '50.00'],
    ['nothing left to pay', 'Total 189.00|Visa -189.00|Balance due 0.00', '189.00'],
    ['a product called total', 'TOOTHPASTE TOTAL 4.49|TOOTHPASTE TOTAL 4.49|SOAP 1.00|TOTAL 9.98', '9.98'],
    ['a count of items', 'TOTAL 3 125.00|CASH 130.00|CHANGE 5.00', '125.00'],
    ['a second currency', 'Total CHF 45.00|Total EUR 47.50|Bar CHF 50.00|MWST 8.1%', '45.00'],
    ['a share a person', 'TOTAL 90,00|Total por persona 30,00', '90.00'],
    ['share capital in the foot', 'SAS au capital de 50 000,00 €|TOTAL TTC 18,20', '18.20'],
    ['a refund', 'Retoure Kabel -12,50|SUMME EUR -12,50', '-12.50'],
    ['a line of dashes', 'TOTAL -------12.50', '12.50'],
  ])('%s', expectAmount);
});

describe('kinds of receipt', () => {
  it.each([
    ['German taxi', 'Fahrpreis 24,80 €|Zuschlag 1,50 €|Gesamt 26,30 €|inkl. 7% MwSt 1,72 €', '26.30'],
    [
      'German fuel',
      'Super E10|41,20 l 1,799 EUR/l|Säule 3 74,12 EUR|Gesamtbetrag 74,12 EUR|Netto 62,29|MwSt 19,00% 11,83',
      '74.12',
    ],
    [
      'German hotel',
      'Übernachtung 119,00|Übernachtung 119,00|City Tax 11,90|Rechnungsbetrag 249,90|Mastercard -249,90|Saldo 0,00',
      '249.90',
    ],
    ['German parking', 'Einfahrt 08.15|Bezahlt 6,00 EUR|enth. MwSt 0,96 EUR', '6.00'],
    ['German card slip', 'Kundenbeleg|Bezahlung girocard|Betrag|EUR|18,90|Zahlung erfolgt', '18.90'],
    ['Swiss till', "Zwischentotal 1'234.52|Rundung -0.02|Total CHF 1'234.50|TWINT 1'234.50", '1234.50'],
    ['Swiss taxi', 'Fahrpreis Fr. 42.-', '42.00'],
    ['French bistro', 'Total HT 41,82|TVA 10% 4,18|Total TTC 46,00|Payé par CB 46,00', '46.00'],
    ['French market', 'TOTAL 5 ARTICLES 12,35|ESPECES 20,00|RENDU 7,65', '12.35'],
    ['French card slip', 'CARTE BANCAIRE|MONTANT|31,50 EUR|Pour information 206,63 FRF|DEBIT', '31.50'],
    ['French toll', 'PRIX HT 7,42 euros|TVA 20,00% 1,48 euros|PRIX TTC 8,90 euros', '8.90'],
    ['French price with the sign as point', 'NET A PAYER 12€50', '12.50'],
    ['Spanish bar', 'Base imponible 20,00|IVA 10% 2,00|TOTAL IVA INCLUIDO 22,00|Entregado 30,00|Cambio 8,00', '22.00'],
    ['Spanish taxi', "Carrera 14'20|Suplementos 4'50|IMPORTE TOTAL 18'70 €", '18.70'],
    [
      'Italian till',
      'SUBTOTALE 14,00|TOTALE COMPLESSIVO 14,00|di cui IVA 1,27|Pagamento contante 20,00|Resto 6,00|Importo pagato 14,00',
      '14.00',
    ],
    [
      'Dutch till',
      'SUBTOTAAL 21,40|UW VOORDEEL 2,10|TOTAAL 19,30|PINNEN 19,30|BTW OVER EUR|9% 17,71 1,59|TOTAAL 17,71 1,59',
      '19.30',
    ],
    ['British pub', 'Sub Total £48.00|Service 12.5% £6.00|Total to pay £54.00|VAT @ 20% £8.00', '54.00'],
    ['British till', 'MILK £1.45|BREAD £1.10|2 BALANCE DUE £2.55|CASH £5.00|CHANGE £2.45', '2.55'],
    ['American pump', 'GALLONS 10.512|PRICE/GAL $3.299|FUEL SALE $34.68', '34.68'],
    ['tram ticket', 'Einzelfahrt Zone 1|€ 3,20', '3.20'],
    ['return ticket', 'ALLER RETOUR 14,60 €', '14.60'],
  ])('%s', expectAmount);
});

describe('number formats', () => {
  it.each([
    ['SUMME EUR 1.234,50', '1234.50', 'EUR'],
    ["CHF 1'234.50", '1234.50', 'CHF'],
    ['Total CHF 1’234.50', '1234.50', 'CHF'],
    ['TOTAL ¥1,200', '1200', 'JPY'],
    ['TOTAL 1\u202f234,50 €', '1234.50', 'EUR'],
    ['TOTAL $1,234.50', '1234.50', 'USD'],
    ['Total Rs. 1,23,456.00', '123456.00', 'INR'],
    ['TOTAL KWD 3.250', '3.250', 'KWD'],
    ['TOTAL Rp 45.000', '45000.00', 'IDR'],
    ['ÖSSZESEN 12 490 Ft', '12490.00', 'HUF'],
    ['Betrag 25 €', '25.00', 'EUR'],
    ['Summe 12,-', '12.00', 'EUR'],
    ['TOTAL $.99', '0.99', 'USD'],
  ])('%s', (text, amount, currency) => expect(read(text)).toMatchObject({ amount, currency }));
});

describe('flawed recognition', () => {
  it.each([
    ['letters for digits', 'T0TAL 1O.5O', '10.50'],
    ['spaced letters', 'T O T A L 23.40', '23.40'],
    ['no spaces', 'SUBTOTAL21.00|TOTALTAX2.40|TOTALDUE23.40|CASHTENDERED50.00', '23.40'],
    ['a space after the comma', 'Summe 23, 40', '23.40'],
    ['a space between the cents', 'TOTAL 23.4 0', '23.40'],
    ['a space in the whole part', 'TOTAL 2 3.40|VISA 23.40', '23.40'],
    ['a lost point', 'TOTAL 23 40|VISA 23.40', '23.40'],
    ['a misread label', 'Brot 2,10|SUHNE 2,10', '2.10'],
    ['a misread digit', 'Subtotal 10.90|Tax 1.25|Total 12.75|Visa 12.15', '12.15'],
    ['a sign read as a digit', 'TOTAL 7,106|Tarjeta 7,10€', '7.10'],
    ['an illegible total', 'Subtotal 21.00|Tax 2.40|Total ##|Cash 50.00|Change 26.60', '23.40'],
    ['a value below its label', 'TOTAL|23.40|CASH|50.00', '23.40'],
    ['values after all labels', 'Tea|SUBTOTAL|TAX|TOTAL|CASH|Thank you|21.00|21.00|2.40|23.40|50.00', '23.40'],
  ])('%s', expectAmount);
});

describe('too little evidence', () => {
  it.each([
    ['items alone', 'Tea 3.20|Cake 4.10'],
    ['cash alone', 'Tea 3.20|Cake 4.10|CASH 50.00'],
    ['a subtotal that lacks its tax', 'Tea 9.00|Cake 12.00|Subtotal 21.00|Tax 2.40|Total'],
    ['a total that may have lost its point', 'Tea 3.20|TOTAL 2340'],
    ['two totals that disagree', 'TOTAL 20.00|Tea 30.00|TOTAL 25.00'],
    ['numbers that are no money', 'Tel. 01.42.00.00.00|Total items 3|04.03.27 12.30 Uhr|19,00 %'],
  ])('%s', (_, text) => expect(read(text).amount).toBeNull());

  it('offers the likeliest values instead', () => {
    expect(read('Tea 9.00|Cake 12.00|Subtotal 21.00|Tax 2.40|Total').otherAmounts.slice(0, 2)).toEqual([
      '21.00',
      '23.40',
    ]);
  });

  it('offers a few runners-up, without the amount itself', () => {
    const { otherAmounts } = read('Tea 9.00|Cake 12.00|SUBTOTAL 21.00|TAX 2.40|TOTAL 23.40|CASH 50.00|CHANGE 26.60');
    expect(otherAmounts).toHaveLength(3);
    expect(otherAmounts[0]).toBe('21.00');
    expect(otherAmounts).not.toContain('23.40');
  });
});

// An invented six-digit ticket. Each feature is chosen on its own, so seeds give many layouts.
import { lettering } from './lettering.js';
import { barCode, bouquet, flower, hsl, panel, repeat, ring, waves } from './ornaments.js';
import { artworkCaption, printedDate, printedName, printersLine, spell, weekdayName } from './wording.js';

function chooseStyle(random, fonts) {
  const hue = random.integer(0, 359);
  const pen = (font, fill) => (words, x, y, height, width, more) =>
    lettering(words, { font, fill, x, y, height, width, ...more });
  const red = () => hsl(random.integer(-35, 5), 85, random.integer(36, 50));
  const dark = () => random.pick([hsl(230, 70, 28), hsl(150, 80, 20), '#222', red()]);
  return {
    hue,
    paper: hsl(hue, 85, random.integer(72, 90)),
    band: hsl(hue + random.integer(-60, 60), 80, random.integer(76, 92)),
    heading: pen(random.pick(fonts.heavy), dark()),
    big: pen(random.pick(fonts.heavy), red()),
    copy: pen(random.pick(fonts.plain), red()),
    date: pen(random.pick([...fonts.plain, ...fonts.heavy]), dark()),
    small: pen(random.pick(fonts.plain), dark()),
    words: pen(random.pick([...fonts.slanted, ...fonts.plain]), red()),
  };
}

function issuer(random, style, station) {
  const name = printedName(random, station);
  const capitals = name.toUpperCase();
  const code = station.smsCodes.length > 0 && random.pick(station.smsCodes);
  const namedIn = random.pick(['title', 'title', 'title', 'side', 'logo', 'logo', code ? 'code' : 'title']);
  const title = `XỔ SỐ KIẾN THIẾT ${capitals}`;
  const prize = random.pick(['GIẢI ĐẶC BIỆT: 2.000.000.000đ', 'GIẢI ĐẶC BIỆT 2 TỶ ĐỒNG']);
  const outline = random.chance(0.5) && '#fff';
  return [
    style.heading(namedIn === 'title' ? title : prize, 410, 46, random.integer(26, 38), 660, { outline }),
    namedIn === 'side' && style.heading(title, 30, 250, 20, 440, { turn: -90 }),
    ring(165, 138, 48, hsl(style.hue + 140, 70, 32), 7, '#fff'),
    style.small('XỔ SỐ', 165, 122, 12, 60),
    style.small('KIẾN THIẾT', 165, 144, 12, 76),
    flower(165, 167, 11, 0),
    (namedIn === 'logo' || (namedIn !== 'code' && random.chance(0.4))) &&
      panel(92, 192, 146, 32, '#fff', 4) + style.heading(capitals, 165, 209, random.integer(14, 20), 136),
    namedIn !== 'code' && random.chance(0.4) && style.small(`Nhận KQXS ${name}`, 180, 244, 12, 190),
    code &&
      (namedIn === 'code' || random.chance(0.8)) &&
      style.small(
        `Soạn ${code} ${random.pick(['gửi 997', 'gởi 8177', 'gửi 7181 - 8186'])}`,
        190,
        264,
        13,
        210,
      ),
  ];
}

function bigNumber(random, style, number, centre) {
  const height = random.integer(66, 92);
  const pitch = random.integer(62, 82);
  const hasCutOuts = random.chance(0.75);
  const hasWordsAbove = random.chance(0.4);
  const words = spell(number);
  const digit = (index) => {
    const x = centre + (index - 2.5) * pitch;
    const cutOut = (row) =>
      style.small(words[index].toUpperCase(), x + (row % 2 ? 13 : -13), 398 + row * 15, 6, 20, {
        fill: '#fff',
      });
    return (
      style.big(number[index], x, 420, height, pitch - 3) +
      (hasCutOuts ? repeat(4, cutOut) : '') +
      (hasWordsAbove ? style.words(words[index], x, 344, 14, pitch - 10) : '')
    );
  };
  return [
    repeat(6, digit),
    !hasWordsAbove && random.chance(0.7) && style.words(words.join(' '), 560, 340, 18, 370),
  ];
}

function smallNumbers(random, style, number, series) {
  const spaced = (x, y, more) =>
    style.copy(number, x, y, random.integer(20, 30), random.integer(140, 195), { spread: true, ...more });
  const copies = [
    () => spaced(790, 132),
    () => spaced(190, 312),
    () => style.copy(series + number, 790, 288, 26, 190),
    () => spaced(68, 185, { turn: -90 }),
    () => repeat(6, (index) => style.copy(number[index], 922, 118 + index * 31, 23, 26)),
  ];
  const always = random.pick(copies);
  return copies.filter((copy) => copy === always || random.chance(0.25)).map((copy) => copy());
}

function drawDay(random, style, drawDate, centre) {
  const date = printedDate(random, drawDate);
  const weekday = weekdayName(drawDate);
  const issue = `${random.integer(1, 12)}K${random.integer(1, 29)}`;
  const [above, line] = random.pick([
    [`Loại ${issue}`, `Mở ngày ${weekday} ${date}`],
    [issue, `Mở ngày ${date}`],
    [weekday.toUpperCase(), date],
    [`Kỳ vé ${issue}`, `${weekday.toUpperCase()} ${date}`],
    [`Mở thưởng ${weekday}`, `${issue} ${date}`],
  ]);
  return [
    style.date(above, centre, 395, 22, 250),
    style.date(line, centre, 442, random.integer(20, 28), 280),
    random.chance(0.45) && style.date(date, 770, 205, random.integer(22, 34), 240, { outline: '#fff' }),
  ];
}

export function southernFace(random, fonts, { number, station, drawDate }) {
  const style = chooseStyle(random, fonts);
  const series = random.pick('ABCDEGHKLMNPT');
  const [numberCentre, dateCentre] = random.chance(0.75) ? [620, 205] : [305, 715];
  const microtext = `${printedDate(random, drawDate)} XSKT `.repeat(9);
  return [
    panel(0, 0, 1000, 500, style.paper),
    waves(random, 80, 280, hsl(style.hue, 60, 70)),
    panel(0, 360, 1000, 118, style.band),
    random.chance(0.5)
      ? waves(random, 360, 118, hsl(style.hue + 90, 55, 65))
      : repeat(8, (row) => style.small(microtext, 500, 371 + row * 14, 7, 990, { fill: '#0003' })),
    bouquet(random, 480, 185),
    random.chance(0.6) &&
      style.words(artworkCaption(random, drawDate), 480, 296, 13, 300, { outline: '#fff' }),
    panel(770, 18, 180, 60, '#fe5', 30),
    style.big('10.000đ', 860, 49, 34, 150),
    issuer(random, style, station),
    bigNumber(random, style, number, numberCentre),
    smallNumbers(random, style, number, series),
    drawDay(random, style, drawDate, dateCentre),
    style.big(series, 925, 328, 34, 40),
    barCode(random, 878, 384),
    ring(1010, 230, 62, '#b3a8', 3),
    style.small(printersLine(random), 210, 489, 10, 300),
  ];
}

import { addDays, parseCalendarDay } from '@/domain/dates';
import { buildItem, buildPlace, buildRecord, type Seed } from '@/test/builders';

/** A believable list with every timing type. Seven entries fall on `today`, two of them checked. */
export function createSampleData(today: string): Seed {
  const { weekday, weekOfMonth } = parseCalendarDay(today);
  const phone = buildItem({ title: 'Phone', iconId: 'phone' });
  const medicine = buildItem({
    title: 'Take medicine',
    iconId: 'medicine',
    slot: 'morning',
    colorMark: 'teal',
  });
  return {
    items: [
      phone,
      medicine,
      buildItem({
        title: 'House keys',
        iconId: 'keys',
        starred: true,
        colorMark: 'yellow',
        memo: 'Key in left pocket. The spare is in the blue bowl by the door.',
      }),
      buildItem({ title: 'Gas off', iconId: 'stove', colorMark: 'red' }),
      buildItem({ title: 'Wallet', iconId: 'wallet' }),
      buildItem({
        title: 'Non-burnable rubbish',
        iconId: 'bin',
        starred: true,
        colorMark: 'green',
        slot: 'morning',
        timingType: 'weekOfMonth',
        weekdays: [weekday],
        weeksOfMonth: [weekOfMonth, ((weekOfMonth + 1) % 4) + 1].sort(),
        memo: 'Out by eight, in a clear bag. Empty gas canisters go separately.',
      }),
      buildItem({
        title: 'Return library books',
        iconId: 'books',
        colorMark: 'blue',
        slot: 'afternoon',
        timingType: 'date',
        date: today,
      }),
      buildItem({
        title: 'Passport',
        iconId: 'passport',
        colorMark: 'purple',
        timingType: 'date',
        date: addDays(today, -4),
      }),
      buildItem({
        title: 'Gym bag',
        iconId: 'gym',
        slot: 'afternoon',
        weekdays: [1, 3, 5],
        active: false,
      }),
      buildItem({
        title: 'Pay the rent',
        iconId: 'cash',
        colorMark: 'orange',
        slot: 'morning',
        timingType: 'dayOfMonth',
        dayOfMonth: 25,
      }),
      buildItem({
        title: 'Renew rail pass',
        iconId: 'train',
        colorMark: 'blue',
        timingType: 'monthEdge',
        monthEdge: 'end',
      }),
    ],
    records: [buildRecord(phone, today), buildRecord(medicine, today)],
    places: [
      buildPlace(),
      buildPlace({ name: 'Office', latitude: 51.5054, longitude: -0.0235, radiusM: 500 }),
    ],
  };
}

/** The sample data with the longest titles, other scripts, emoji and a long memo. */
export function createLongTextData(today: string): Seed {
  const sample = createSampleData(today);
  const titles: Record<string, string> = {
    'House keys': 'House keys, the spares for next door and the garden shed key',
    'Gas off': 'ガスの元栓を閉めて、窓の鍵とエアコンを確認する',
    Wallet: '🐕 Dog’s lead, treats & water 🦴💧',
    Passport: 'Donaudampfschifffahrtsgesellschaftskapitänsausweisschutztüte',
  };
  return {
    ...sample,
    items: sample.items?.map((item) => ({
      ...item,
      title: titles[item.title] ?? item.title,
      memo: `${item.memo} `.repeat(12).trim(),
    })),
    places: sample.places?.map((place) => ({
      ...place,
      name: `${place.name} and the allotment behind the station car park`,
    })),
  };
}

import { phrasesOf } from './words.js';

// A search that finds nothing may go on without these. It is a list of what is harmless, since no
// list of conditions, allergies and diets would ever be whole. The words are model-written.

const OCCASIONS = `morning, noon, midday, afternoon, night, nighttime, tonight, today, tomorrow, day, daily,
  everyday, every, week, weekly, weekday, weeknight, weekend, midweek, early, late, monday, tuesday,
  wednesday, thursday, friday, saturday, sunday, spring, summer, autumn, winter, rainy, sunny, christmas,
  thanksgiving, easter, festive, birthday, wedding, bridal, party, picnic, beach, camping, trip, road, flight, movie,
  office, desk, worker, job, school, college, student, dorm, kitchen, bedroom, living, room, house, garden,
  park, outdoor, outside, indoor, family, kid, kid friendly, family friendly, husband, partner, friend,
  guest, crowd, couple, together, solo, time, break, before, before work, after work, go, next, now`;

const PRAISE = `nice, great, lovely, amazing, awesome, perfect, ultimate, favorite, favourite, popular,
  top, classic, basic, fun, happy, new, fresh, different, interesting, fancy, real, proper, super,
  extra, big, little, mini, lazy, cozy, cosy, ever, style, inspired, kind, type, sort, bit, lot, thing,
  stuff, option, suggestion, plan, what, which, how, show, find, give, looking, like, love, try, help,
  feel, feeling, should, could, would, you, your, we, our, it, this, from, all, more, maybe`;

export const CASUAL_CLASS_WORDS =
  phrasesOf(`${OCCASIONS}, ${PRAISE}, breakfast, lunch, lunchtime, dinner,
  nap, baby nap, naptime, burn, burner, burning, burnout, blast, blaster, blitz, torch, shred, killer,
  crusher, fire, pump, boost, booster, finisher, circuit, bootcamp, boot camp, challenge, series, sequence,
  combo, flow, power, powerful, energy, energizing, energetic, upbeat, dynamic, athletic, effective,
  efficient, motivating, motivation, strong, fit, fitness, lean, slim, slimming, firm, firming, tighten,
  trim, shape, shaping, define, defined, definition, build, builder, building, grow, growth, gain, bigger,
  smaller, round, rounder, perky, sexy, bikini, hourglass, flabby, target, targeted, result, body, muscle,
  gym, studio, music, girl, lady, runner, dancer, cyclist, swimmer, golfer, hiker, skier, athlete,
  golf, hardcore, superset, pajamas`);

export const CASUAL_RECIPE_WORDS =
  phrasesOf(`${OCCASIONS}, ${PRAISE}, work, fall, holiday, home, homemade,
  lunchbox, packed, portable, grab, takeout, takeaway, restaurant, pantry, fridge, cheap, budget,
  affordable, tasty, yummy, delicious, flavorful, hearty, filling, satisfying, comfort, comforting,
  nourishing, wholesome, refreshing, colorful, warm, warming, hot, chilled, crispy, crisp, crunchy, creamy,
  fluffy, juicy, tender, chewy, gooey, sticky, chunky, thick, zesty, tangy, smoky, savory, savoury, sweet,
  cheesy, garlicky, lemony, fruity, saucy, loaded, stuffed, glazed, marinated, baked, roast, roasted,
  grilled, fried, sauteed, seared, steamed, toasted, mashed, shredded, sliced, chopped, barbecue, bbq, oven,
  air fryer, slow cooker, crockpot, instant pot, italian, greek, french, spanish, asian, chinese, japanese,
  korean, thai, indian, side, main, plate, treat, craving, hungry, fix, picky`);

import { stems } from './terms';

/**
 * Words that shape a question without naming its subject. Doctrine seldom uses them, so by rarity alone they would
 * outweigh the words that matter, and a passage that lacks them would seem not to fit.
 */
const LIGHT_WORDS = new Set(
  stems(`
define definition describe explain example list mean meaning overview summary tell show stand exactly called term
kind sort type way thing stuff part bit lot point idea reason difference versus vs between compared
get got gotten go going gone went come came make made take took taken give gave given put set keep kept let bring brought
become became seem look see saw seen say said says ask asked want need try use used work happen turn find found know knew
think thought feel help start begin stay run hold cut send sent deal handle belong count include involve cover mind care
supposed allowed able ought may haven hasn aren wasn weren shouldn wouldn couldn d m
good better best bad worse worst big small little long right wrong real main usual normal same different other own whole
new old next last early late easy hard okay ok fine sure enough worth possible
no not never always ever still already even only really actually basically usually typically normally ultimately often
soon again now today yesterday tomorrow ahead almost maybe probably quite rather well more most less least many few
every everyone everybody everything nobody nothing anybody somebody one ones both either neither
out off down over under through during without within around along across back away against until since once instead
like unless though however itself ourselves themselves myself please
`),
);

export const isLight = (root: string) => LIGHT_WORDS.has(root);

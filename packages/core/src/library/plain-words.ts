/** Everyday words and slang, and after the colon what doctrine says instead. */
export const PLAIN_WORDS = `
town, village, city, neighborhood, place, region, province: area, local, community, municipality
locals, villagers, residents, townspeople, citizens, public, people: population, populace, civilian, inhabitants, IPI
innocent, bystander: civilian, noncombatant
mayor, governor, elder, chief, sheikh, politician: official, leader, local government
charity, aid group, aid worker, relief group, nonprofit, aid agency: NGO, nongovernmental, humanitarian organization
aid, relief, help: assistance, support, humanitarian
refugee, flee, fled, homeless, evacuee, displaced: dislocated civilian, displaced, refugee
cop, police: police, law enforcement
jail, prison, prisoner, inmate: corrections, detention, prison
arrest, lock: detain, detention
judge, court, trial, lawyer: judicial, justice, court, legal
bribe, crooked, kickback, graft, steal: corruption
rebel, guerrilla, militant, uprising, revolt: insurgent, insurgency, resistance
fighter, militia, gunmen: combatant, belligerent, armed group
gun, rifle: weapon, arms
bad guy, opponent: enemy, threat, adversary
war, fight, battle: conflict, combat
bomb, shell, shoot, hit, airstrike: fires, strike, target
hurt, kill, injure, wound: harm, casualty, violence
massacre, genocide: atrocity
riot, protest, crowd, unrest: disturbance, public order, populace control
church, mosque, temple, worship, pray, faith: religious, shrine
museum, monument, artifact, heritage: cultural, shrine, art
building, house: structure, facility, infrastructure
road, rail, port, airport: transportation, infrastructure
electricity, sewer, sewage, trash, garbage: utilities, essential services, public works
clinic, doctor, hospital, sick, illness: health, medical, disease
school, teacher: education
farm, farmer, crop, harvest: agriculture
job, business, market, shop, trade: economic, employment, commerce
money, cash, pay, spend, budget: fund, appropriation, cost
buy, hire, purchase: contract, procure
earthquake, flood, hurricane, storm, famine: disaster
vote, ballot: election
news, press, reporter, journalist: media, public affairs
rumor, propaganda, fake news: disinformation, misinformation
ambassador, diplomat: embassy, chief of mission
ally, coalition: multinational, partner
boss, higher: commander, higher headquarters
troops, soldiers, guys: forces, personnel, Soldier
expert, specialist: expertise, specialty, subject matter expert
meet, meeting, talk, speak, visit, conversation: engagement, engage, interaction, dialogue
tell, pass, send: share, inform, disseminate, communicate
work together, team up, get along, deal: coordinate, cooperate, collaborate, interact
argue, disagree, quarrel, friction: conflict, dispute
trust, rapport, friend: relationship, trust
complaint, angry, unhappy, upset: grievance, dissatisfied
persuade, convince, win over: influence, legitimacy
hand, handover, handoff, hand back, turn over, leave, withdraw, pull out: transition, transfer, exit
replace, replacement, relieve, rotate, next team, next unit: follow-on, incoming, transition
take over, occupy, run: occupation, military authority, govern, administer
arrive, get there, new: entry, initial
first, start, begin: initial, initiate, receipt
finish, end, stop, done: complete, terminate, end state
look, check, inspect, examine, size: assess, analyze, evaluate
analyze, analysis, analyse: analyze, analysis
decide, decision: decide, decision
choose, pick: select, decide
option, alternative, choice: course of action, solution, option
come up, brainstorm, create, make, build: develop, generate, produce
figure, work out, find, learn, know: determine, identify, understand
gather, get: collect, obtain
write, note, log, jot: record, capture, document
guess, suppose, assume, unsure, uncertain, unknown, unconfirmed: assumption
confirm, verify, prove: validate, confirm, fact
goal, aim: objective, end state, purpose
working, succeed, success, progress, win: success, effectiveness, progress
metric, measure, track, score: indicator, measure, criteria
danger, dangerous, unsafe: risk, threat, hazard
safe, safety, guard, defend: protect, security
weak, weakness, fragile: vulnerability
limit, forbid, forbidden, ban, restriction: constraint, restrict, control
allow, permit, let, permission: authority, authorize, permit
charge, responsible, lead, owns: responsibility, lead, authority
duty, job, purpose: role, responsibility, function
fire, sack, dismiss: remove, dismiss, retain
background check, screen: vetting
rely, depend, dependent: dependence, reliance
fix, repair, rebuild: restore, reconstruction, repair
teach, coach, mentor: train, advise, capacity building
hurry, rush, quick, fast, short time, no time: time constrained, rapid, time saving
deadline, schedule: timeline, time available
change, update, amend, tweak: modify, adjust, change, revise
backup plan, fallback, plan b: branch, contingency
practice, dry run, walk through: rehearsal
heads up, advance notice: warning order
secret, mark, label: classification, marking
leak: compromise
coordinates, location, position: grid, location
template, layout: format
supplies, resupply, logistics: sustainment, logistics
big, large, small, many: size, number
kind, type, sort: type, category
difference, versus, vs: differ, distinction
important, matter, main: significant, key, critical, primary
need: require
avoid, stop, keep: prevent, mitigate
mistake, error: pitfall, bias
phase, stage, step: step, phase
recon, scout: reconnaissance
intel: intelligence
info: information
ops: operations
comms: communications
govt: government
wargame, war game: wargame, war game
city, downtown, slum: urban
countryside: rural
woman, women, girl, female: women, gender
child, kid, youth, orphan: children, youth, vulnerable
tribe, clan, sect, minority: tribal, ethnic, identity group
custom, tradition, etiquette, taboo: culture, cultural, norms
translator, terp: interpreter, linguist, language
feed, hungry, starve: food, subsistence
house, lodge, tent: shelter, housing, camp
roadblock, curfew, id card: populace control, checkpoint, movement restriction
ration, hoard, smuggle, black market: resources control, rationing
loot, theft, gang, crook: crime, criminal
punish, sentence, fine: penal, penalty, offense
rule, law, decree: ordinance, law, regulation, policy
treaty, accord, pact: convention, agreement, international law
bargain, haggle, broker: negotiate, mediate, agreement
truce, surrender: cease-fire, peace agreement
hostile, unfriendly: threat, enemy, adversary
spy, snitch: intelligence, source
veteran, ex-fighter: former combatant
own, land, deed: property
seize, confiscate, commandeer: requisition, seizure, property
damages, compensate, reimburse: claims, reparation
tax, bank, currency: finance, fiscal, monetary
online, internet, facebook, twitter, whatsapp: social media, cyberspace
phone, radio, cell tower: communications, telecommunications
power, blackout, outage: electricity, electrical
announce, broadcast, publicize: publish, disseminate, public
reliable, trustworthy, loyal: vetting, credible, reliability
oversee, supervise, watch: oversight, monitor
set up, stand up, found, form: establish, create
history, origin, originally, founded: history, established
disband, shut, close: dissolve, terminate, deactivate
refresh, redo, revisit: update, revise, reframe
repeat, duplicate, twice: duplication, redundant
skip, omit, leave out, blank, unused: omit, not used, none
section, heading: paragraph
attachment, enclosure: annex, appendix, tab, attachment
sign, signature: authenticate, signature
abbreviate, shorthand: abbreviation, acronym
sketch, drawing, picture, icon: graphic, overlay, symbol
sync, synch, line up, deconflict: synchronize, coordinate
rank, rate, weigh: prioritize, compare, criteria
pros and cons: advantages and disadvantages
approve, sign off: approval
brief, present: briefing
feedback, lesson, hotwash: after action review, lessons learned
root cause, driver, trigger: source of instability, driver, cause
last, lasting, long term: sustainable, enduring, long-term
buy-in: ownership
neutral, take sides: impartial, neutrality
manning, headcount, makeup, made up: organization, composition, consist
attend, join, member: member, participant, representative
report to, work for, belong: command relationship, assigned, attached
reservist: Reserve Component
medic: medical
lawful, illegal, legally: legal, law, authority
State Department: Department of State
Pentagon: Department of Defense
`;

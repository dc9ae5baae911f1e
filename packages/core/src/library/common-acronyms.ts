/** Acronyms that soldiers use but a publication may spell out, or leave undefined. */
export const COMMON_ACRONYMS = `
AAR after action review; AOI area of interest; ARNG Army National Guard; BDA battle damage assessment; BDE brigade
BN battalion; BUB battle update briefing; CATF Civil Affairs task force; CDR commander; CIM civil information management
CIMIC civil-military cooperation; CIVCAS civilian casualties; COG center of gravity; COIN counterinsurgency
COIC current operations integrating cell; COM chief of mission; CONOP concept of operations; CONPLAN concept plan
CONUS continental United States; COP common operational picture; CPE civil preparation of the environment
CSM command sergeant major; CUI controlled unclassified information; CUOPS current operations
DART disaster assistance response team; DIV division; DOJ Department of Justice; DSF District Stability Framework
DTG date-time group; EOD explosive ordnance disposal; EW electromagnetic warfare; FDR foreign disaster relief
FRAGO fragmentary order; FSO fire support officer; FUOPS future operations; GCC geographic combatant commander
HA humanitarian assistance; HADR humanitarian assistance; HCA humanitarian and civic assistance
HMA humanitarian mine action; HUMINT human intelligence; HQ headquarters; IDP internally displaced person
IED improvised explosive device; IRC information-related capability; ISR intelligence, surveillance, and reconnaissance
IW irregular warfare; JAG judge advocate; JOA joint operations area; KLE key leader engagement; KM knowledge management
LNO liaison; LOAC law of armed conflict; LOC line of communications; LOE line of effort; LOO line of operations
LSCO large-scale combat operations; MARO mass atrocity response operations; MDO multidomain operations
METT-TC mission variables; MGRS military grid reference system; MISO military information support operations
MOA memorandum of agreement; MOU memorandum of understanding; MP military police; MSR main supply route
NCO noncommissioned officer; NEO noncombatant evacuation operation; NSL no-strike list
OHDACA Overseas Humanitarian, Disaster, and Civic Aid; PAO public affairs officer; PKO peacekeeping operations
PLT platoon; POC protection of civilians; POW prisoner of war; RFI request for information; RIP relief in place
ROL rule of law; RSOI reception, staging, onward movement, and integration; RTL restricted target list
SECDEF Secretary of Defense; SFA security force assistance; SITREP situation report; SJA staff judge advocate
SME subject matter expert; SOFA status-of-forces agreement; SOI source of instability; SR special reconnaissance
SSR security sector reform; TMA transitional military authority; TOA transfer of authority; TOC command post
TSC theater security cooperation; TTP tactics, techniques, and procedures; UAP unified action partner
ULO unified land operations; UNHCR High Commissioner for Refugees; UXO unexploded ordnance
VEO violent extremist organization; WARNO warning order; WFF warfighting function; XO executive officer
`
  .trim()
  .split(/; |\n/)
  .map((entry): [short: string, long: string] => {
    const [short = '', ...long] = entry.split(' ');
    return [short, long.join(' ')];
  });

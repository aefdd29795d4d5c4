// What each company does, and where its money comes from.
export default {
  ADVANC:
    'Runs the AIS mobile network and sells home broadband.\nIt earns from monthly plans, top-ups and services for businesses.',
  AOT: 'Operates Suvarnabhumi, Don Mueang and four other airports.\nIt earns from passenger charges, landing fees and shop concessions.',
  AWC: 'Owns hotels, office towers and shopping destinations.\nIt earns from room rates and rents, so tourism matters most.',
  BANPU:
    'Produces coal, natural gas and electricity in several countries.\nIts profit follows world energy prices.',
  BBL: 'A large bank, strongest in lending to companies at home and abroad.\nIt earns from interest and fees.',
  BCP: 'Refines oil and runs Bangchak filling stations.\nIts profit follows the margin between crude oil and fuel.',
  BDMS: 'Runs a nationwide network of private hospitals.\nIt earns from Thai and foreign patients.',
  BEM: 'Operates Bangkok expressways and MRT lines.\nIt earns from tolls, fares and space in stations.',
  BH: 'Runs Bumrungrad International Hospital in Bangkok.\nMuch of its revenue comes from patients who fly in.',
  BJC: 'Owns Big C stores, and makes packaging and consumer goods.\nMost of its revenue comes from retail.',
  CCET: 'Assembles printers and other electronics for global brands.\nNearly all of its output is exported.',
  COM7: 'Sells phones and computers through BaNANA and Studio7 shops.\nIts sales peak when new models arrive.',
  CPALL:
    'Runs Thailand’s 7-Eleven shops, and controls Makro and Lotus’s.\nIt earns from everyday food and household spending.',
  CPF: 'Makes animal feed, farms livestock and sells ready food.\nIts profit follows meat prices and the cost of feed.',
  CPN: 'Builds and runs Central shopping centres.\nIt earns mostly from rent, and also from homes and hotels.',
  CRC: 'Runs Central, Robinson, Tops and Thai Watsadu stores.\nIt earns from fashion, food and goods for the home.',
  DELTA:
    'Makes power supplies for data centres and electric cars.\nIt exports most of them, and its price counts on fast growth.',
  EGCO: 'Owns stakes in power plants in Thailand and abroad.\nIt sells most of its electricity under long contracts.',
  GPSC: 'Generates electricity and steam, as the PTT group’s power company.\nIt sells to factories and to the grid.',
  GULF: 'Builds and runs gas and renewable power plants.\nIt also invests in telecoms and data centres.',
  HMPRO: 'Runs HomePro and Mega Home stores.\nIts sales follow home buying and renovation.',
  IVL: 'Makes PET plastic for bottles, and fibres, around the world.\nIts profit follows the margin over its raw materials.',
  KBANK:
    'A large bank, strong with small businesses and in mobile banking.\nIt earns from interest and fees.',
  KKP: 'A bank that lends for cars and property, with a securities arm.\nIt earns from interest, broking and managing wealth.',
  KTB: 'A large bank with branches all over the country.\nIt earns from lending to households, companies and public projects.',
  KTC: 'Issues credit cards and personal loans.\nIt earns from interest and from fees on spending.',
  LH: 'Builds houses and condominiums, and owns hotels and malls.\nIt books a sale when a home is handed over.',
  MINT: 'Runs hotels such as Anantara, and restaurants such as The Pizza Company.\nMuch of its revenue comes from Europe.',
  MRDIYT:
    'Runs MR. D.I.Y. shops, which sell low-priced household goods.\nIt grows by opening branches.',
  MTC: 'Lends against motorcycle and car titles through thousands of branches.\nIt earns from interest on small loans.',
  OR: 'Runs PTT filling stations and Café Amazon.\nFuel brings most of its revenue, and coffee a wider margin.',
  OSP: 'Makes M-150 and other drinks, and personal care goods.\nIt sells in Thailand and neighbouring countries.',
  PTT: 'Supplies natural gas, and heads a group of oil and chemical companies.\nIts profit follows energy prices.',
  PTTEP:
    'Finds and produces natural gas and crude oil.\nIts profit follows its output and the oil price.',
  PTTGC:
    'Turns gas and oil into plastics and chemicals.\nIts profit swings with world supply and demand.',
  RATCH:
    'Owns power plants in Thailand, Laos, Australia and Indonesia.\nLong contracts keep its income steady.',
  SCB: 'Holds Siam Commercial Bank and consumer finance companies.\nIt earns from interest and fees, and pays out much of its profit.',
  SCC: 'Makes cement, building materials, chemicals and packaging.\nIt sells across Southeast Asia.',
  SCGP: 'Makes boxes, packaging paper and food containers.\nIts sales follow consumer goods and online shopping.',
  TCAP: 'Holds stakes in a bank, and in leasing, insurance and securities firms.\nIt earns a share of their profits.',
  TFG: 'Raises chickens and pigs, and runs fresh food shops.\nIts profit follows meat prices and the cost of feed.',
  THAI: 'Flies passengers and cargo from Bangkok to Asia, Europe and Australia.\nFuel is its largest cost.',
  TIDLOR:
    'Lends against vehicle titles and sells insurance, as Ngern Tid Lor.\nIt earns from interest and commissions.',
  TISCO:
    'A smaller bank, known for car loans and fund management.\nIt grows slowly and pays out most of its profit.',
  TLI: 'Sells life and health insurance, mostly through agents.\nIt earns from premiums and from investing them.',
  TOP: 'Runs a large oil refinery at Si Racha.\nIts profit follows the margin between crude oil and fuel.',
  TRUE: 'Runs the True and dtac mobile networks, broadband and pay TV.\nIt earns from monthly plans and top-ups.',
  TTB: 'A bank formed from TMB and Thanachart.\nIt lends mostly for cars and homes.',
  TU: 'Cans tuna, freezes seafood and makes pet food.\nIt sells mostly in America and Europe.',
  WHA: 'Develops industrial estates and warehouses.\nIt earns from selling land, and from rent, water and power.',
};

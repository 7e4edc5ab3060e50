lines:
  - id: O
    name: 橘線 | Orange Line
    colour: '#faa73f'
    headways: metro
    routes:
      O: O1-OT1
    stations: |
      O1 22.62149,120.27451 哈瑪星 Hamasen
      O2 22.62350,120.28378 鹽埕埔 Yanchengpu
      O4 22.62893,120.29477 前金 Cianjin
      O5 22.63128,120.30325 美麗島 Formosa Boulevard
      O6 22.63068,120.31139 信義國小 Sinyi Elementary School
      O7 22.63022,120.31763 文化中心 Cultural Center
      O8 22.62941,120.32773 五塊厝 Wukuaicuo
      O9 22.62720,120.33465 苓雅運動園區 Lingya Sports Park
      O10 22.62505,120.34104 衛武營 Weiwuying
      O11 22.62527,120.34812 鳳山西站 Fongshan West
      O12 22.62595,120.35517 鳳山 Fongshan
      O13 22.62518,120.36350 大東 Dadong
      O14 22.62466,120.37133 鳳山國中 Fongshan Junior High School
      OT1 22.62212,120.39053 大寮 Daliao

  - id: R
    name: 紅線 | Red Line
    colour: '#e20b65'
    headways: metro
    routes:
      R: R3-RK1
    stations: |
      R3 22.56478,120.35381 小港 Siaogang
      R4 22.57017,120.34177 高雄國際機場 Kaohsiung International Airport
      R4A 22.58035,120.32857 草衙 Caoya
      R5 22.58848,120.32169 前鎮高中 Cianjhen Senior High School
      R6 22.59676,120.31512 凱旋 Kaisyuan
      R7 22.60605,120.30808 獅甲 Shihjia
      R8 22.61398,120.30459 三多商圈 Sanduo Shopping District
      R9 22.62484,120.30121 中央公園 Central Park
      R10 22.63139,120.30199 美麗島 Formosa Boulevard
      R11 22.63969,120.30270 高雄車站 Kaohsiung Main Station
      R12 22.64850,120.30341 後驛 Houyi
      R13 22.65727,120.30324 凹子底 Aozihdi
      R14 22.66616,120.30336 巨蛋 Kaohsiung Arena
      R15 22.67669,120.30662 生態園區 Ecological District
      R16 22.68838,120.30889 左營 Zuoying
      R17 22.70184,120.30253 世運 World Game
      R18 22.70887,120.30232 油廠國小 Oil Refinery Elementary School
      R19 22.71865,120.30724 楠梓科技園區 Nanzih Technology Industrial Park
      R20 22.72232,120.31637 後勁 Houjing
      R21 22.72953,120.32101 都會公園 Metropolitan Park
      R22 22.74434,120.31780 青埔 Cingpu
      R22A 22.75316,120.31470 橋頭糖廠 Ciaotou Sugar Refinery
      R23 22.76025,120.31098 橋頭火車站 Ciaotou Station
      R24 22.78064,120.30188 岡山高醫 Kaohsiung Medical University Gangshan Hospital
      RK1 22.79245,120.29923 岡山車站 Gangshan Station

operators:
  13:
    name: 新竹客運 | Hsinchu Bus Co., Ltd.

routes:
  - id: 0160
    name: 16
    operators: [13]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 016001
        direction: 0
        stops: |
          火車站 東門市場 地方法院 北大橋 水利局 曙光女中 田美一站 田美二站 金華大樓 北區區公所
          光華國中 地政事務所 金華二站 台大醫院新竹分院
      - id: 016002
        direction: 1
        stops: |
          台大醫院新竹分院 金華二站 地政事務所 光華國中 北區區公所 金華大樓 田美二站 田美一站
          曙光女中 水利局 北大橋 地方法院 東門市場 火車站

places: |
  24.80361,120.97101 火車站 Train Station
  24.80539,120.96953 東門市場 Dong Men Market
  24.80753,120.96788 地方法院 District Court
  24.81002,120.96842 北大橋 Bei-Da Bridge
  24.81129,120.97019 水利局 Water Resource Bureau
  24.81248,120.97237 曙光女中 Shu Guang Girls High School
  24.81325,120.97372 田美一站 Tianmei 1st Stop
  24.81515,120.97417 田美二站 Tianmei 2nd Stop
  24.81660,120.97258 金華大樓 Jinhua Building
  24.81710,120.97140 北區區公所 North District Office
  24.81786,120.97394 光華國中 Guang Hua Junior High School
  24.81709,120.97603 地政事務所 Land Office
  24.81596,120.97910 金華二站 Jinhua 2nd Stop
  24.81566,120.98053 台大醫院新竹分院 National Taiwan University Hospital Hsin-Chu Branch

operators:
  23:
    name: 嘉義客運 | Chiayi Bus Co., Ltd.

routes:
  - id: 0031
    name: Y01
    operators: [23]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 003101
        direction: 0
        stops: |
          斗六火車站 23.7107,120.5371 雲中街 23.6999,120.5416 社口遊客中心 23.6969,120.538
          雲林科技大學 綠色隧道 23.649,120.546 古坑嘉興宮 福祿壽酒廠 23.63,120.551 永光故事屋
          劍湖山世界 23.605,120.574 華山咖啡大街
      - id: 003102
        direction: 1
        stops: |
          華山咖啡大街 23.605,120.574 劍湖山世界 永光故事屋 23.63,120.551 福祿壽酒廠 古坑嘉興宮
          23.649,120.546 綠色隧道 雲林科技大學 23.6968,120.538 23.6991,120.5453 社口遊客中心
          23.6999,120.5416 雲中街 23.7113,120.5364 斗六火車站

places: |
  23.71183,120.54019 斗六火車站 Doulin Station
  23.70777,120.53947 雲中街 Yunzhong Street
  23.69996,120.54417 社口遊客中心 She Kou Visitor Center
  23.69100,120.53835 雲林科技大學 National yunlin univerisity of science and technol
  23.65712,120.54257 綠色隧道 Green Tunnel
  23.64556,120.56197 古坑嘉興宮 Gukeng Jiaxing Temple
  23.64036,120.56054 福祿壽酒廠 Fortune Brewery
  23.62475,120.55430 永光故事屋 Yong Guang Story House
  23.61458,120.57729 劍湖山世界 Janfusun Fancyworld
  23.59555,120.59888 華山咖啡大街 Huashan Coffee Street
